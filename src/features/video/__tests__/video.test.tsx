import { screen, waitFor, within } from "@testing-library/react-native";
import { Image } from "expo-image";

import { tapLabel } from "../../../../tests/support/reader-actions";
import { setAppState } from "../../../../tests/support/render-app";
import {
  BUFFERING_TEXT,
  emitStatus,
  FIRST_LABEL,
  FIRST_TITLE,
  getPlayer,
  listVideoViews,
  openSecondPageVideo,
  openVideoList,
  startPlayback,
} from "./video-actions";

const SECOND_LABEL = /^جولة في سوق أم درمان/;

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
