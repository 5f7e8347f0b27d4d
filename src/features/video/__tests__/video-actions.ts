import { act, screen } from "@testing-library/react-native";

import {
  scrollToListEnd,
  tapLabel,
} from "../../../../tests/support/reader-actions";
import { setUpApp } from "../../../../tests/support/render-app";

export const FIRST_TITLE = "صباح في جزيرة توتي: المزارعون يعودون إلى الجروف";
export const FIRST_LABEL = `${FIRST_TITLE}، المدة 6:42، قبل ساعة`;
export const BUFFERING_TEXT = "جارٍ تحميل الفيديو";

export function listVideoViews() {
  return screen.queryAllByTestId("video-view", { includeHiddenElements: true });
}

export function getPlayer() {
  return listVideoViews()[0].props.player;
}

export async function emitStatus(status) {
  await screen.findByTestId("video-view", { includeHiddenElements: true });
  await act(async () => getPlayer().emitStatus(status));
}

export async function openVideoList(options) {
  const app = await setUpApp(options);
  app.api.content.videos.length = 2;
  await app.launchScreen("Video");
  await screen.findByLabelText(FIRST_LABEL);
  return app;
}

export async function startPlayback() {
  const app = await openVideoList();
  await tapLabel(FIRST_LABEL);
  await emitStatus("readyToPlay");
  return app;
}

/** Opens «مقطع 100», the oldest of 21 videos. */
export async function openSecondPageVideo() {
  const app = await setUpApp();
  const [template] = app.api.content.videos;
  app.api.content.videos = Array.from({ length: 21 }, (_, index) => ({
    ...template,
    id: `v-${100 + index}`,
    title: `مقطع ${100 + index}`,
  }));
  await app.launchScreen("Video");
  await screen.findByText("مقطع 120");
  await scrollToListEnd();
  await tapLabel(/^مقطع 100/);
  return app;
}
