import { screen } from "@testing-library/react-native";

import { findListedTitles, tap } from "../support/reader-actions";
import { setUpApp } from "../support/render-app";
import { setUpSite } from "./set-up-site";

export const site = setUpSite({ isSeeded: true });

export async function setUpWordPressApp({
  hasContentApi = false,
  ...options
} = {}) {
  // WordPress dates its posts by the real clock.
  jest.setSystemTime(jest.getRealSystemTime());
  const app = await setUpApp(options);
  app.sources.news = site.createNews();
  if (!hasContentApi) app.sources.contentApiUrl = undefined;
  return app;
}

export async function renderWordPressApp(options?) {
  const app = await setUpWordPressApp(options);
  await app.launch();
  await findListedTitles();
  return app;
}

export async function download() {
  await tap("button", "تنزيل");
  await screen.findByText("جاهز للقراءة دون إنترنت");
}
