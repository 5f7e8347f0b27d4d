import { type ReactElement, type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import type { Video } from "@/api/resources/videos";
import { useIsOnline } from "@/hooks/use-device-status";
import { useRuntime } from "@/hooks/use-runtime";
import { upgradeToHttps } from "@/lib/upgrade-to-https";

import { fetchStreamUrl } from "./fetch-stream-url";
import { BufferingOverlay, PlayerMessage } from "./player-overlays";
import { StreamPlayer } from "./stream-player";

const ASPECT_RATIO = 16 / 9;
// On a tablet or in landscape, the title and the list keep part of the screen.
const MAX_WINDOW_HEIGHT_RATIO = 0.5;

type Playback =
  | { status: "idle" | "fetchingUrl" }
  | { status: "started"; streamUrl: string; startTimeSec: number };

/** Creates a player on opening while online, and otherwise only after a tap. */
export function PlayerFrame({ video }: { video: Video }): ReactElement {
  const runtime = useRuntime();
  const { width, height } = useWindowDimensions();
  const isOnline = useIsOnline();
  const [playback, setPlayback] = useState<Playback>(
    isOnline
      ? { status: "started", streamUrl: video.streamUrl, startTimeSec: 0 }
      : { status: "idle" },
  );

  async function restartPlayback(startTimeSec: number): Promise<void> {
    setPlayback({ status: "fetchingUrl" });
    const streamUrl = await fetchStreamUrl(runtime, video);
    setPlayback({ status: "started", streamUrl, startTimeSec });
  }

  function renderContent(): ReactNode {
    switch (playback.status) {
      case "idle":
        return (
          <PlayerMessage
            kind={isOnline ? "reconnected" : "offline"}
            onPlay={() => void restartPlayback(0)}
          />
        );
      case "fetchingUrl":
        return <BufferingOverlay posterUrl={video.thumbnailUrl} />;
      case "started":
        return (
          <StreamPlayer
            streamUrl={upgradeToHttps(
              playback.streamUrl,
              runtime.dependencies.sources.contentApiUrl,
            )}
            posterUrl={video.thumbnailUrl}
            startTimeSec={playback.startTimeSec}
            onRetry={(timeSec) => void restartPlayback(timeSec)}
          />
        );
    }
  }

  return (
    <View
      className="border-y border-border bg-media"
      // A message in large text makes the frame taller.
      style={{
        minHeight: Math.min(
          width / ASPECT_RATIO,
          height * MAX_WINDOW_HEIGHT_RATIO,
        ),
      }}
    >
      {renderContent()}
    </View>
  );
}
