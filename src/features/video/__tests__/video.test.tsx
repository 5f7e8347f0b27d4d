import { act, screen, waitFor, within } from "@testing-library/react-native";
import { Image } from "expo-image";

import {
  scrollToListEnd,
  tapLabel,
} from "../../../../tests/support/reader-actions";
import {
  advanceTime,
  setAppState,
  setUpApp,
} from "../../../../tests/support/render-app";

const FIRST_TITLE = "صباح في جزيرة توتي: المزارعون يعودون إلى الجروف";
const FIRST_LABEL = `${FIRST_TITLE}، المدة 6:42، قبل ساعة`;
const SECOND_LABEL = /^جولة في سوق أم درمان/;
const BUFFERING_TEXT = "جارٍ تحميل الفيديو";
const FAILED_TEXT = "تعذّر تشغيل الفيديو";
const FRESH_URL = "https://media.example/fresh.mp4";
const OFFLINE_TEXT = "الفيديو يحتاج إلى اتصال";

function listVideoViews() {
  return screen.queryAllByTestId("video-view", { includeHiddenElements: true });
}

function getPlayer() {
  return listVideoViews()[0].props.player;
}

async function emitStatus(status) {
  await screen.findByTestId("video-view", { includeHiddenElements: true });
  await act(async () => getPlayer().emitStatus(status));
}

async function openVideoList(options) {
  const app = await setUpApp(options);
  app.api.content.videos.length = 2;
  await app.launchScreen("Video");
  await screen.findByLabelText(FIRST_LABEL);
  return app;
}

async function startPlayback() {
  const app = await openVideoList();
  await tapLabel(FIRST_LABEL);
  await emitStatus("readyToPlay");
  return app;
}

/** Opens «مقطع 100», the oldest of 21 videos. */
async function openSecondPageVideo() {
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

async function failAndRetry() {
  await emitStatus("error");
  await tapLabel("إعادة المحاولة");
  await emitStatus("readyToPlay");
}

describe("the list", () => {
  it("shows a video's title and duration", async () => {
    await openVideoList();

    expect(screen.getByText(FIRST_TITLE)).toBeOnTheScreen();
    expect(screen.getByText("6:42")).toBeOnTheScreen();
  });

  it("creates no player", async () => {
    await openVideoList();

    expect(listVideoViews()).toHaveLength(0);
  });

  it("opens a video of the second page", async () => {
    await openSecondPageVideo();

    expect(screen.getByRole("heading", { name: "مقطع 100" })).toBeOnTheScreen();
  });

  it("shows the duration as text, and no image, under data saver", async () => {
    await openVideoList({
      storedRecords: { settings: { isDataSaverEnabled: true } },
    });

    expect(screen.getByText("قبل ساعة · المدة 6:42")).toBeOnTheScreen();
    const list = within(screen.getByTestId("paged-list"));
    expect(list.UNSAFE_queryAllByType(Image).length).toBe(0);
  });
});

describe("the player", () => {
  it("plays the tapped video's stream", async () => {
    const { api } = await startPlayback();

    expect(getPlayer()).toMatchObject({
      source: `${api.baseUrl}/media/videos/nile.mp4`,
      playing: true,
    });
  });

  it("has native controls and full screen", async () => {
    await startPlayback();

    expect(listVideoViews()[0].props).toMatchObject({
      nativeControls: true,
      fullscreenOptions: { enable: true },
    });
  });

  it("shows buffering when the stream stalls", async () => {
    await startPlayback();
    expect(screen.queryByText(BUFFERING_TEXT)).not.toBeOnTheScreen();

    await emitStatus("loading");

    expect(screen.getByText(BUFFERING_TEXT)).toBeOnTheScreen();
  });

  it("shares the title and the link", async () => {
    const { api, shareSheet } = await startPlayback();

    await tapLabel("مشاركة");

    expect(shareSheet.shareText).toHaveBeenCalledWith(
      `${FIRST_TITLE}\n${api.baseUrl}/media/videos/nile.mp4`,
    );
  });

  it("is replaced when another video is chosen", async () => {
    await startPlayback();
    const firstPlayer = getPlayer();

    await tapLabel(SECOND_LABEL);

    expect(firstPlayer.playing).toBe(false);
    expect(listVideoViews().map(({ props }) => props.player.source)).toEqual([
      expect.stringContaining("market.mp4"),
    ]);
  });

  it("returns to the list with one Back after another video", async () => {
    await startPlayback();
    await tapLabel(SECOND_LABEL);

    await tapLabel("رجوع");

    expect(await screen.findByText("أحدث ما نشرته القناة")).toBeOnTheScreen();
  });
});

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

describe("playback", () => {
  it("stops on Back", async () => {
    await startPlayback();
    const player = getPlayer();

    await tapLabel("رجوع");

    await waitFor(() => expect(player.isReleased).toBe(true));
    expect(player.playing).toBe(false);
  });

  it("stops when the reader leaves the app", async () => {
    await startPlayback();

    await setAppState("background");

    expect(getPlayer().playing).toBe(false);
  });

  it("does not start when the reader left during buffering", async () => {
    await openVideoList();
    await tapLabel(FIRST_LABEL);
    await setAppState("background");

    await emitStatus("readyToPlay");

    expect(getPlayer().playing).toBe(false);
  });

  it("continues when Android's full screen activity covers the app", async () => {
    await startPlayback();

    listVideoViews()[0].props.onFullscreenEnter();
    await setAppState("background");

    expect(getPlayer().playing).toBe(true);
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
