import { screen, waitFor } from "@testing-library/react-native";

import {
  getListedIds,
  tapLabel,
} from "../../../../tests/support/reader-actions";
import { setUpApp, START_TIME } from "../../../../tests/support/render-app";

export const HOUR_MS = 3_600_000;
export const END_OF_LIST = "وصلت إلى نهاية القائمة";
export const KASSALA = { kind: "state", code: "KA", name: "كسلا" };
export const EGYPT = { kind: "country", code: "EG", name: "مصر" };

/** Replaces the server's articles with [id, age in hours, fields] rows. */
export function replaceArticles(api, rows) {
  api.content.articles = [];
  for (const [id, ageHours, fields] of rows) {
    const publishedAt = new Date(START_TIME - ageHours * HOUR_MS).toISOString();
    api.publishArticle({ id, publishedAt, ...fields });
  }
}

export async function openFollowedFeed(
  follows,
  prepareApi = (_api) => undefined,
) {
  const app = await setUpApp({ storedRecords: { follows: { follows } } });
  // Home's own list is short, because every test renders it first.
  app.api.content.articles = app.api.content.articles.filter(
    ({ stateCode }) => stateCode === "KA",
  );
  prepareApi(app.api);
  await app.launchScreen("Home");
  await tapLabel("أتابع");
  return app;
}

export function waitForIds(expectedIds) {
  return waitFor(() => expect(getListedIds()).toEqual(expectedIds));
}

export function listFollowedNames() {
  return screen
    .getAllByLabelText(/^إلغاء متابعة/)
    .map((token) =>
      token.props.accessibilityLabel.replace("إلغاء متابعة ", ""),
    );
}
