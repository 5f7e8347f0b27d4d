import { screen, waitFor } from "@testing-library/react-native";

import { advanceTime } from "../support/render-app";

const REQUEST_TIMEOUT_MS = 10_000;

/** [title, fault, the cause that the reader is shown] */
export const FAILURES = [
  ["a refusal", { type: "refusal" }, "connection"],
  ["a hang", { type: "hang" }, "connection"],
  ["a 503", { type: "status", status: 503 }, "server"],
  ["a 429", { type: "status", status: 429 }, "server"],
  ["a captive portal", { type: "captive-portal" }, "server"],
  ["truncated JSON", { type: "truncated-json" }, "server"],
  ["malformed records", { type: "all-malformed" }, "server"],
];

/** Launches the app with fault set, and opens dataScreen. */
export async function openWithFault(app, dataScreen, fault) {
  if (fault) app.api.setFault(fault, dataScreen.call);
  await app.launch();
  await dataScreen.open();
}

/** Waits for text, letting the timeout of each hanging request pass. */
export async function findTextAfterFault(app, text, fault) {
  let timedOutCount = 0;
  return waitFor(async () => {
    const pendingCount = app.api.requests.length;
    if (
      fault.type === "hang" &&
      pendingCount > timedOutCount &&
      !screen.queryByText(text)
    ) {
      timedOutCount = pendingCount;
      await advanceTime(REQUEST_TIMEOUT_MS);
    }
    return screen.getByText(text);
  });
}
