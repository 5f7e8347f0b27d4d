import { useEffect, useState } from "react";

import { useIsScreenFocused } from "@/hooks/use-is-screen-focused";
import { useRuntime } from "@/hooks/use-runtime";
import { useShowToast } from "@/hooks/use-show-toast";
import { translate } from "@/i18n/translate";

import type { SpokenParagraph } from "./list-spoken-paragraphs";

export interface Listening {
  voice: string;
  paragraphs: SpokenParagraph[];
  index: number;
  rate: number;
  isPaused: boolean;
}

interface ListeningControls {
  /** undefined while the player is closed. */
  listening: Listening | undefined;
  start: (voice: string, paragraphs: SpokenParagraph[]) => void;
  update: (changes: Partial<Listening>) => void;
  stop: () => void;
}

/**
 * Speaks one paragraph at a time. Android cannot pause an utterance, so resuming
 * or changing the rate starts the current paragraph again.
 */
export function useListening(): ListeningControls {
  const { dependencies, deviceStatus } = useRuntime();
  const showToast = useShowToast();
  const isScreenFocused = useIsScreenFocused();
  const [listening, setListening] = useState<Listening>();
  if (listening && !isScreenFocused) setListening(undefined);

  useEffect(() => {
    const paragraph = listening?.paragraphs[listening.index];
    if (!listening || !paragraph || listening.isPaused) return;

    const { voice, rate, index, paragraphs } = listening;
    const pause = (): void => setListening({ ...listening, isPaused: true });
    const cancelUtterance = dependencies.speechEngine.speak({
      text: paragraph.text,
      voice,
      rate,
      onDone: () =>
        setListening(
          index + 1 < paragraphs.length
            ? { ...listening, index: index + 1 }
            : undefined,
        ),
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
  }, [dependencies, deviceStatus, listening, showToast]);

  return {
    listening,
    start: (voice, paragraphs) =>
      setListening({ voice, paragraphs, index: 0, rate: 1, isPaused: false }),
    update: (changes) =>
      setListening((current) => current && { ...current, ...changes }),
    stop: () => setListening(undefined),
  };
}
