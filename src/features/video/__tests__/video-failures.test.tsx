import { screen, waitFor } from "@testing-library/react-native";

import { tapLabel } from "../../../../tests/support/reader-actions";
import { advanceTime } from "../../../../tests/support/render-app";
import {
  BUFFERING_TEXT,
  emitStatus,
  FIRST_LABEL,
  getPlayer,
  listVideoViews,
  openSecondPageVideo,
  openVideoList,
  startPlayback,
} from "./video-actions";

const FAILED_TEXT = "تعذّر تشغيل الفيديو";
const FRESH_URL = "https://media.example/fresh.mp4";
const OFFLINE_TEXT = "الفيديو يحتاج إلى اتصال";

async function failAndRetry() {
  await emitStatus("error");
  await tapLabel("إعادة المحاولة");
  await emitStatus("readyToPlay");
}

describe("a stalled stream", () => {
  async function stallPlayback() {
    await startPlayback();
    getPlayer().currentTime = 95;
    await emitStatus("loading");
  }

  it("still buffers before 30 s", async () => {
    await stallPlayback();

    await advanceTime(25_000);

    expect(screen.getByText(BUFFERING_TEXT)).toBeOnTheScreen();
  });

  it("fails after 30 s", async () => {
    await stallPlayback();

    await advanceTime(30_000);

    expect(screen.getByText(FAILED_TEXT)).toBeOnTheScreen();
  });

  it("fails when it never started", async () => {
    await openVideoList();
    await tapLabel(FIRST_LABEL);

    await advanceTime(30_000);

    expect(screen.getByText(FAILED_TEXT)).toBeOnTheScreen();
  });

  it("gets another 30 s when the buffer grows", async () => {
    await stallPlayback();
    await advanceTime(20_000);

    getPlayer().bufferedPosition = 96;
    await advanceTime(20_000);

    expect(screen.getByText(BUFFERING_TEXT)).toBeOnTheScreen();
  });

  it("gets another 30 s when its metadata arrives", async () => {
    await openVideoList();
    await tapLabel(FIRST_LABEL);
    await advanceTime(20_000);

    getPlayer().emitSourceLoad();
    await advanceTime(20_000);

    expect(screen.getByText(BUFFERING_TEXT)).toBeOnTheScreen();
  });

  it("resumes with one second of video, which Android reports as progress", async () => {
    await stallPlayback();

    expect(getPlayer().bufferOptions.minBufferForPlayback).toBe(1);
  });

  it("stops downloading when it fails", async () => {
    await stallPlayback();

    await advanceTime(30_000);

    expect(getPlayer().source).toBeNull();
  });

  it("resumes at its position after Retry", async () => {
    await stallPlayback();
    await advanceTime(30_000);

    await tapLabel("إعادة المحاولة");
    await emitStatus("readyToPlay");

    expect(getPlayer()).toMatchObject({ currentTime: 95, playing: true });
  });
});

describe("Retry", () => {
  it("resumes at the failed position", async () => {
    await startPlayback();
    const failedPlayer = getPlayer();
    failedPlayer.currentTime = 95;

    await failAndRetry();

    expect(getPlayer()).not.toBe(failedPlayer);
    expect(getPlayer()).toMatchObject({ currentTime: 95, playing: true });
  });

  it("plays the server's current streamUrl", async () => {
    const { api } = await startPlayback();
    api.content.videos[0].streamUrl = FRESH_URL;

    await failAndRetry();

    expect(getPlayer().source).toBe(FRESH_URL);
  });

  it("finds the current streamUrl on the second page", async () => {
    const { api } = await openSecondPageVideo();
    api.content.videos[0].streamUrl = FRESH_URL;

    await failAndRetry();

    expect(getPlayer().source).toBe(FRESH_URL);
  });

  it("reads no page older than a video that was removed", async () => {
    const { api } = await startPlayback();
    const olderVideo = api.content.videos[1];
    api.content.videos = Array.from({ length: 21 }, (_, index) => ({
      ...olderVideo,
      id: `v-${100 + index}`,
    }));

    await failAndRetry();

    expect(api.requests.filter(({ query }) => query.cursor)).toEqual([]);
  });

  it("plays the known streamUrl when the list fails", async () => {
    const { api } = await startPlayback();
    api.setFault({ type: "status", status: 503 }, "videos");

    await failAndRetry();

    expect(getPlayer().source).toBe(`${api.baseUrl}/media/videos/nile.mp4`);
  });
});

describe("offline", () => {
  it("the player says that it needs a connection", async () => {
    const app = await openVideoList();
    await app.setIsOnline(false);

    await tapLabel(FIRST_LABEL);

    expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  });

  it("the download waits for a tap after reconnecting", async () => {
    const app = await openVideoList();
    await app.setIsOnline(false);
    await tapLabel(FIRST_LABEL);

    await app.setIsOnline(true);
    expect(listVideoViews()).toHaveLength(0);
    await tapLabel("تشغيل");

    await waitFor(() => expect(listVideoViews()).toHaveLength(1));
  });

  it("the buffered part plays before the message shows", async () => {
    const app = await startPlayback();

    await app.setIsOnline(false);
    expect(screen.queryByText(OFFLINE_TEXT)).not.toBeOnTheScreen();
    await emitStatus("loading");

    expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  });
});
