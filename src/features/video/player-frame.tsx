import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { useIsOnline } from "@/hooks/use-device-status";

import { PlayerMessage } from "./player-overlays";
import { StreamPlayer } from "./stream-player";

const ASPECT_RATIO = 16 / 9;
// On a tablet or in landscape, the title and the list keep part of the screen.
const MAX_WINDOW_HEIGHT_RATIO = 0.5;

interface PlayerFrameProps {
  streamUrl: string;
  posterUrl: string;
}

/** Creates a player on opening while online, and otherwise only after a tap. */
export function PlayerFrame(props: PlayerFrameProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(isOnline ? 1 : 0);
  const [startTimeSec, setStartTimeSec] = useState(0);

  function startAttempt(timeSec: number): void {
    setAttemptCount(attemptCount + 1);
    setStartTimeSec(timeSec);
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
      {attemptCount === 0 ? (
        <PlayerMessage
          kind={isOnline ? "reconnected" : "offline"}
          onPlay={() => startAttempt(0)}
        />
      ) : (
        <StreamPlayer
          key={attemptCount}
          {...props}
          startTimeSec={startTimeSec}
          onRetry={startAttempt}
        />
      )}
    </View>
  );
}
