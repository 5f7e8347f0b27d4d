import { screen, waitFor } from "@testing-library/react-native";

import { advanceTime } from "../support/render-app";

const REQUEST_TIMEOUT_MS = 10_000;
const ARTICLE_IDS = ["a-1001", "a-1004", "a-1005", "c-101"];

/** [title, fault, the cause that the reader is shown] */
export const FAILURES = [
  ["a refusal", { type: "refusal" }, "connection"],
  ["a hang", { type: "hang" }, "connection"],
  ["a 503", { type: "status", status: 503 }, "server"],
  ["a 429", { type: "status", status: 429 }, "server"],
  ["a captive portal", { type: "captive-portal" }, "connection"],
  ["truncated JSON", { type: "truncated-json" }, "server"],
  ["malformed records", { type: "all-malformed" }, "server"],
];

/** Launches the app with fault set, and opens dataScreen. */
export async function openWithFault(app, dataScreen, fault) {
  // Short lists keep this large table of tests quick.
  const { content } = app.api;
  content.articles = content.articles.filter(({ id }) =>
    ARTICLE_IDS.includes(id),
  );
  for (const name of ["videos", "rates", "weather"])
    content[name] = content[name].slice(0, 2);

  if (fault) app.api.setFault(fault, dataScreen.call);
  await app.launch();
  await dataScreen.open();
}

/** Waits for text and an enabled Retry, letting each hanging request time out. */
export async function waitForFailure(app, text, fault) {
  let timedOutCount = 0;
  await waitFor(async () => {
    if (fault.type === "hang" && app.api.requests.length > timedOutCount) {
      timedOutCount = app.api.requests.length;
      await advanceTime(REQUEST_TIMEOUT_MS);
    }
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getByLabelText("إعادة المحاولة")).toBeEnabled();
  });
}
