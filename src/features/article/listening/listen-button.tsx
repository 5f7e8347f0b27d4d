import { type ReactElement, useEffect, useState } from "react";

import { Button } from "@/components/ui/button";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";
import type { SpeechEngine } from "@/platform/dependencies";

/** Listing voices is slow. A missing one is sought again, as it can be installed. */
const foundVoices = new WeakMap<SpeechEngine, string>();

function useArabicVoice(): string | undefined {
  const { speechEngine, logger } = useRuntime().dependencies;
  const [voice, setVoice] = useState(foundVoices.get(speechEngine));

  useEffect(() => {
    if (voice) return;
    speechEngine.findArabicVoice().then(
      (foundVoice) => {
        if (!foundVoice) return;
        foundVoices.set(speechEngine, foundVoice);
        setVoice(foundVoice);
      },
      () => logger.logError("speech-voices-unavailable"),
    );
  }, [logger, speechEngine, voice]);

  return voice;
}

/** Absent on a phone without an Arabic voice. */
export function ListenButton({
  onPress,
}: {
  onPress: (voice: string) => void;
}): ReactElement | null {
  const voice = useArabicVoice();
  if (!voice) return null;
  return (
    <Button
      size="compact"
      icon="headphones"
      label={translate("listening.start")}
      onPress={() => onPress(voice)}
    />
  );
}
