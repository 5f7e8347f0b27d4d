import type { PushGateway } from "./push-gateway";

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkMonitor {
  getIsOnline(): Promise<boolean>;
  /** Returns a function that removes listener. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface ShareSheet {
  shareText(message: string): Promise<void>;
}

export interface Utterance {
  text: string;
  /** From findArabicVoice. */
  voice: string;
  /** 1 is the voice's normal speed. */
  rate: number;
  onDone: () => void;
  onError: () => void;
}

export interface SpeechEngine {
  findArabicVoice(): Promise<string | undefined>;
  /** Returns a function that stops utterance and suppresses its callbacks. */
  speak(utterance: Utterance): () => void;
}

/** The images and HTTP responses that the operating system caches for the app. */
export interface NativeCache {
  getByteCount(): Promise<number>;
  clear(): Promise<void>;
}

type LogDetails = Record<string, string | number>;

export interface Logger {
  /** details must hold nothing that a reader typed. */
  logError(event: string, details?: LogDetails): void;
  readLines(): Promise<string[]>;
  clear(): Promise<void>;
}

/** The device services that differ between a phone, development and a test. */
export interface Dependencies {
  keyValueStorage: KeyValueStorage;
  logger: Logger;
  nativeCache: NativeCache;
  networkMonitor: NetworkMonitor;
  pushGateway: PushGateway;
  shareSheet: ShareSheet;
  speechEngine: SpeechEngine;
}
