import type { SpeechEngine, Utterance } from "@/platform/dependencies";

interface FakeSpeechOptions {
  /** The installed Arabic voice, if any. */
  voice?: string;
  /** Without it, an utterance lasts until its onDone or onError is called. */
  wordDurationMs?: number;
}

interface FakeSpeechEngine extends SpeechEngine, FakeSpeechOptions {
  currentUtterance?: Utterance;
}

/** A silent engine for the browser preview and the tests. */
export function createFakeSpeechEngine(
  options: FakeSpeechOptions = {},
): FakeSpeechEngine {
  const engine: FakeSpeechEngine = {
    ...options,
    findArabicVoice: async () => engine.voice,
    speak(utterance) {
      const { text, rate, onDone } = utterance;
      const wordCount = text.split(" ").length;
      const timer =
        engine.wordDurationMs &&
        setTimeout(onDone, (wordCount * engine.wordDurationMs) / rate);
      engine.currentUtterance = utterance;
      return () => {
        clearTimeout(timer);
        engine.currentUtterance = undefined;
      };
    },
  };
  return engine;
}
