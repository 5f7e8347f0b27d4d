import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";

import { useRuntime } from "@/hooks/use-runtime";
import { useShowToast } from "@/hooks/use-show-toast";
import { translate } from "@/i18n/translate";

import type { Body } from "../body/read-body";
import {
  listSpokenParagraphs,
  type SpokenParagraph,
} from "./list-spoken-paragraphs";

export interface Playback {
  voice: string;
  index: number;
  rate: number;
  isPaused: boolean;
}

export interface Listening extends Playback {
  paragraphs: SpokenParagraph[];
}

interface ListeningControls {
  /** undefined while the player is closed. */
  listening: Listening | undefined;
  start: (voice: string) => void;
  update: (changes: Partial<Playback>) => void;
  stop: () => void;
}

/**
 * Speaks one paragraph at a time. Android cannot pause an utterance, so resuming
 * or changing the rate starts the current paragraph again.
 */
export function useListening(
  title: string,
  body: Body | undefined,
): ListeningControls {
  const { dependencies, deviceStatus } = useRuntime();
  const showToast = useShowToast();
  const isScreenFocused = useIsFocused();
  const [playback, setPlayback] = useState<Playback>();

  // Derived from body, so that a correction is spoken as soon as it is shown.
  const isOpen = playback !== undefined;
  const paragraphs = useMemo(
    () => (isOpen && body ? listSpokenParagraphs(title, body.segments) : []),
    [body, isOpen, title],
  );
  const text = playback && paragraphs[playback.index]?.text;
  if (isOpen && (!isScreenFocused || !text)) setPlayback(undefined);

  useEffect(() => {
    if (!playback || playback.isPaused || !text) return;

    const { voice, rate, index } = playback;
    const pause = (): void => setPlayback({ ...playback, isPaused: true });
    const cancelUtterance = dependencies.speechEngine.speak({
      text,
      voice,
      rate,
      onDone: () => setPlayback({ ...playback, index: index + 1 }),
      onError() {
        pause();
        showToast(translate("listening.failed"));
      },
    });
    const unsubscribe = deviceStatus.subscribe(({ isForeground }) => {
      if (!isForeground) pause();
    });
    return () => {
      cancelUtterance();
      unsubscribe();
    };
  }, [dependencies, deviceStatus, playback, showToast, text]);

  return {
    listening: playback && { ...playback, paragraphs },
    start: (voice) =>
      setPlayback({ voice, index: 0, rate: 1, isPaused: false }),
    update: (changes) =>
      setPlayback((current) => current && { ...current, ...changes }),
    stop: () => setPlayback(undefined),
  };
}
