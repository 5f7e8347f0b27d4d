import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import {
  getAvailableVoicesAsync,
  maxSpeechInputLength,
  speak,
  stop,
} from "expo-speech";

import type { SpeechEngine } from "./dependencies";

const ARABIC_LANGUAGE = /^ara?([-_]|$)/i;
/** Google's engine names the voices that synthesise on its servers this way. */
const NETWORK_VOICE = /network/i;
const KEEP_AWAKE_TAG = "speech";

/** Android refuses a longer text. Splits at a space where there is one. */
function splitAtInputLimit(text: string): string[] {
  const parts: string[] = [];
  let remainder = text;
  while (remainder.length >= maxSpeechInputLength) {
    const maxLength = maxSpeechInputLength - 1;
    const length = remainder.lastIndexOf(" ", maxLength - 1) + 1 || maxLength;
    parts.push(remainder.slice(0, length));
    remainder = remainder.slice(length);
  }
  return [...parts, remainder];
}

export const expoSpeechEngine: SpeechEngine = {
  async findArabicVoice() {
    const voices = await getAvailableVoicesAsync();
    return voices.find(
      ({ identifier, language }) =>
        ARABIC_LANGUAGE.test(language) && !NETWORK_VOICE.test(identifier),
    )?.identifier;
  },

  speak({ text, voice, rate, onDone, onError }) {
    let isCancelled = false;

    function speakParts([part, ...laterParts]: string[]): void {
      if (isCancelled) return;
      if (part === undefined) return onDone();
      speak(part, {
        language: "ar",
        voice,
        rate,
        // iOS then lowers other audio and handles interruptions itself.
        useApplicationAudioSession: false,
        onDone: () => speakParts(laterParts),
        onError: () => {
          if (!isCancelled) onError();
        },
      });
    }

    // A locked screen sends the app to the background, which pauses listening.
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    speakParts(splitAtInputLimit(text));
    return () => {
      isCancelled = true;
      void stop();
      void deactivateKeepAwake(KEEP_AWAKE_TAG);
    };
  },
};
