import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getAvailableVoicesAsync, speak, stop } from "expo-speech";

import { expoSpeechEngine } from "../expo-speech-engine";

jest.mock("expo-speech", () => ({
  getAvailableVoicesAsync: jest.fn(),
  maxSpeechInputLength: 12,
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function startUtterance(text) {
  const onDone = jest.fn();
  const cancel = expoSpeechEngine.speak({
    text,
    voice: "ar-local",
    rate: 1,
    onDone,
    onError: jest.fn(),
  });
  return { onDone, cancel };
}

function finishNativeUtterance() {
  speak.mock.lastCall[1].onDone();
}

test("selects an Arabic voice that needs no network", async () => {
  getAvailableVoicesAsync.mockResolvedValue([
    { identifier: "en-us-x-sfg-local", language: "en-US" },
    { identifier: "ar-xa-x-arc-network", language: "ar" },
    { identifier: "ar-xa-x-arc-local", language: "ar" },
  ]);

  expect(await expoSpeechEngine.findArabicVoice()).toBe("ar-xa-x-arc-local");
});

test("finds no voice when a language code only starts with ar", async () => {
  getAvailableVoicesAsync.mockResolvedValue([
    { identifier: "mapuche", language: "arn-CL" },
  ]);

  expect(await expoSpeechEngine.findArabicVoice()).toBeUndefined();
});

test("speaks a text above the input limit in parts that end at a space", () => {
  startUtterance("one two three four");

  finishNativeUtterance();

  expect(speak.mock.calls.map(([text]) => text)).toEqual([
    "one two ",
    "three four",
  ]);
});

test("reports the end only after the last part", () => {
  const { onDone } = startUtterance("one two three four");
  finishNativeUtterance();
  expect(onDone).not.toHaveBeenCalled();

  finishNativeUtterance();

  expect(onDone).toHaveBeenCalledTimes(1);
});

test("ignores an end that arrives after cancelling", () => {
  const { onDone, cancel } = startUtterance("one");

  cancel();
  finishNativeUtterance();

  expect(stop).toHaveBeenCalled();
  expect(onDone).not.toHaveBeenCalled();
});

test("keeps the screen on until the utterance is cancelled", () => {
  const { cancel } = startUtterance("one");
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  cancel();

  expect(deactivateKeepAwake).toHaveBeenCalled();
});
