import type { VideoPlayer } from "expo-video";
import { useEffect, useEffectEvent } from "react";

import { SECOND_MS } from "@/lib/durations";

const STALL_TIMEOUT_MS = 30 * SECOND_MS;
const POLL_INTERVAL_MS = 2 * SECOND_MS;

/**
 * Calls onTimeout when isBuffering has held for 30 s without progress: the
 * stream's metadata, or a longer buffer. Android reports bufferedPosition as 0
 * while it buffers, so there only the metadata and the end of isBuffering count.
 */
export function useStallTimeout(
  player: VideoPlayer,
  isBuffering: boolean,
  onTimeout: () => void,
): void {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (!isBuffering) return;
    let previousPosition = player.bufferedPosition;
    // Counting polls leaves out the time in which the app was suspended.
    let stalledMs = 0;
    const subscription = player.addListener("sourceLoad", () => {
      stalledMs = 0;
    });
    const timer = setInterval(() => {
      const position = player.bufferedPosition;
      stalledMs =
        position > previousPosition ? 0 : stalledMs + POLL_INTERVAL_MS;
      previousPosition = position;
      if (stalledMs === STALL_TIMEOUT_MS) handleTimeout();
    }, POLL_INTERVAL_MS);
    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  }, [isBuffering, player]);
}
