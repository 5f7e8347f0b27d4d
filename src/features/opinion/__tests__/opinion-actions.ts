import { screen } from "@testing-library/react-native";

import {
  findListedTitles,
  tapLabel,
} from "../../../../tests/support/reader-actions";
import { setUpApp } from "../../../../tests/support/render-app";

export const HALA = { writerId: "w-1", authorName: "هالة النور" };
const TAYEB = { writerId: "w-2", authorName: "الطيب إدريس" };

export function listTitlesBy(api, writer) {
  return api.content.articles
    .filter(({ writerId }) => writerId === writer.writerId)
    .map(({ title }) => title);
}

/** Each column is newer than all before it. */
export function publishColumns(api, writer, count) {
  for (let index = 0; index < count; index++)
    api.publishArticle({ section: "opinion", ...writer });
}

export function listColumnRequests(api) {
  return api.requests.filter(({ query }) => query.section === "opinion");
}

export async function expectTitles(expectedTitles) {
  await screen.findByText("وصلت إلى نهاية القائمة");
  expect(await findListedTitles()).toEqual(expectedTitles);
}

/** A server on which newerCount columns by another writer precede HALA's. */
export async function setUpArchive({ newerCount, isSpecOnly = false }) {
  const app = await setUpApp();
  app.api.setSpecOnly(isSpecOnly);
  publishColumns(app.api, TAYEB, newerCount);
  return app;
}

export async function selectHala(app) {
  await app.launchScreen("Opinion");
  await findListedTitles();
  await tapLabel(HALA.authorName);
}
