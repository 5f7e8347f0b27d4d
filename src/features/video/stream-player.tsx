import { useIsFocused } from "@react-navigation/native";
import { useEventListener } from "expo";
import { useVideoPlayer, type VideoPlayerStatus, VideoView } from "expo-video";
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import type { ViewStyle } from "react-native";

import { useIsForeground, useIsOnline } from "@/hooks/use-device-status";

import { BufferingOverlay, PlayerMessage } from "./player-overlays";
import { useStallTimeout } from "./use-stall-timeout";

const VIDEO_STYLE: ViewStyle = {
  position: "absolute",
  width: "100%",
  height: "100%",
  // The timeline runs left to right in every language.
  direction: "ltr",
};

// Limits the data that is downloaded and discarded when the reader leaves.
const FORWARD_BUFFER_SEC = 15;
// Android shows no progress until it has this much, so with the default of 2 s
// a slow stream would time out.
const MIN_PLAYBACK_BUFFER_SEC = 1;

interface StreamPlayerProps {
  streamUrl: string;
  posterUrl: string;
  startTimeSec: number;
  onRetry: (resumeTimeSec: number) => void;
}

/** One attempt to play streamUrl. The download starts on mounting. */
export function StreamPlayer({
  streamUrl,
  posterUrl,
  startTimeSec,
  onRetry,
}: StreamPlayerProps): ReactElement {
  const player = useVideoPlayer(streamUrl, (newPlayer) => {
    newPlayer.bufferOptions = {
      preferredForwardBufferDuration: FORWARD_BUFFER_SEC,
      minBufferForPlayback: MIN_PLAYBACK_BUFFER_SEC,
    };
  });
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isVisible = useIsFocused() && isForeground;
  const isFullscreenRef = useRef(false);
  const [status, setStatus] = useState<VideoPlayerStatus>("loading");
  const [hasLoaded, setHasLoaded] = useState(false);
  /** The playback position at which this attempt failed. */
  const [failedAtSec, setFailedAtSec] = useState<number>();
  const hasFailed = failedAtSec !== undefined;

  function getPositionSec(): number {
    return hasLoaded ? player.currentTime : startTimeSec;
  }

  useStallTimeout(player, status === "loading" && !hasFailed, () => {
    setFailedAtSec(getPositionSec());
    // Ends the download, which would otherwise continue behind the message.
    void player.replaceAsync(null);
  });

  useEventListener(player, "statusChange", (event) => {
    if (hasFailed) return;
    setStatus(event.status);
    if (event.status === "error") setFailedAtSec(getPositionSec());
    if (event.status !== "readyToPlay" || hasLoaded) return;
    setHasLoaded(true);
    if (startTimeSec > 0) player.seekBy(startTimeSec);
    // The reader may have left during the first buffering.
    if (isVisible) player.play();
  });

  useEffect(() => {
    // Android's full screen is another activity, so the app reads as being in
    // the background. That activity pauses the player when the reader leaves.
    if (!isVisible && !isFullscreenRef.current) player.pause();
  }, [isVisible, player]);

  // Audio can outlive the view. A layout effect runs before player is released.
  useLayoutEffect(() => () => player.pause(), [player]);

  function renderOverlay(): ReactNode {
    if (!hasFailed && status !== "loading") return null;
    if (!hasFailed && isOnline)
      return <BufferingOverlay posterUrl={hasLoaded ? undefined : posterUrl} />;
    return (
      <PlayerMessage
        kind={isOnline ? "failed" : "offline"}
        onPlay={() => onRetry(failedAtSec ?? getPositionSec())}
      />
    );
  }

  return (
    <>
      <VideoView
        player={player}
        style={VIDEO_STYLE}
        contentFit="contain"
        nativeControls={hasLoaded && !hasFailed}
        fullscreenOptions={{ enable: true, orientation: "landscape" }}
        onFullscreenEnter={() => (isFullscreenRef.current = true)}
        onFullscreenExit={() => (isFullscreenRef.current = false)}
      />
      {renderOverlay()}
    </>
  );
}
