import { waitFor } from "@testing-library/react-native";
import axios from "axios";

import { MINUTE_MS } from "@/lib/durations";

import { startRuntime } from "../../../../tests/support/start-runtime";
import { startDownload } from "../start-download";
import {
  getStatus,
  listBodyRequests,
  listNewsIds,
  setUp,
  sumResponseBytes,
} from "./set-up-download";

/** Runs the fake clock about 100 times faster than real time until task ends. */
async function fastForward(task) {
  let isDone = false;
  void task.finally(() => (isDone = true));
  while (!isDone) {
    await new Promise((resolve) => setTimeout(resolve, 5));
    jest.advanceTimersByTime(500);
  }
}

describe("an interrupted download", () => {
  /** Three pages of headlines and the first page of bodies arrive. */
  async function setUpInterrupted() {
    const phone = await setUp();
    phone.runtime.interfaceState.setState({ hasShownHeadlines: true });
    phone.api.setFault({ type: "refusal", skipCount: 4 });
    await startDownload(phone.runtime);
    phone.api.clearFaults();
    phone.api.requests.length = 0;
    return phone;
  }

  it("is known as 20 of 60 after a restart", async () => {
    const { app } = await setUpInterrupted();

    const { offlineDownload } = await startRuntime(app);

    expect(offlineDownload.record.getState().progress).toEqual({
      storedCount: 20,
      totalCount: 60,
    });
  });

  it("fetches no stored body again after 9 new articles", async () => {
    const { api, runtime } = await setUpInterrupted();
    const storedIds = listNewsIds(runtime);
    for (let count = 0; count < 9; count++) api.publishArticle();

    await startDownload(runtime);

    expect(getStatus(runtime)).toBe("completed");
    expect(
      listBodyRequests(api).filter(
        (id) => id === "page" || storedIds.includes(id),
      ),
    ).toEqual([]);
  });

  it("continues on reconnection", async () => {
    const { app, runtime } = await setUpInterrupted();
    await app.setIsOnline(false);

    await app.setIsOnline(true);

    await waitFor(() => expect(listNewsIds(runtime)).toHaveLength(60));
  });
});

describe("a slow or failing server", () => {
  it("completes 500-word articles at 20 kbit/s with 2.5 s of latency", async () => {
    const { api, runtime } = await setUp();
    const words = api.content.articles.flatMap(({ bodyHtml }) =>
      bodyHtml.replace(/<.*?>/g, " ").split(/\s+/),
    );
    api.content.articles.forEach((article, articleIndex) => {
      article.bodyHtml = Array.from(
        { length: 500 },
        (_, index) =>
          words[((articleIndex * 500 + index) * 7919) % words.length],
      ).join(" ");
    });
    api.setBandwidthLimit({ bitsPerSecond: 20_000, latencyMs: 2500 });

    await fastForward(startDownload(runtime));

    expect(getStatus(runtime)).toBe("completed");
    expect(listBodyRequests(api).filter((id) => id === "page")).toHaveLength(3);
  });

  it("completes at 20 kbit/s behind the images of Home", async () => {
    const { api, runtime } = await setUp();
    const { value } = await runtime.resourceLoader.fetchResource(
      runtime.news.createArticleListResource({}),
    );
    const imageUrls = [
      value.items[0].imageUrl,
      ...value.items
        .slice(1, 13)
        .flatMap(({ thumbnailUrl }) => thumbnailUrl ?? []),
    ];
    const loadImages = () =>
      Promise.all(imageUrls.map((url) => axios.get(url)));
    // The server encodes each image once, in real time.
    await loadImages();
    // That is more than the 10 s of a screen's request carry.
    expect(sumResponseBytes(api)).toBeGreaterThan(40_000);
    api.setBandwidthLimit({ bitsPerSecond: 20_000, latencyMs: 2500 });

    await fastForward(Promise.all([loadImages(), startDownload(runtime)]));

    expect(getStatus(runtime)).toBe("completed");
  });

  it("falls back to single articles when a page of bodies times out", async () => {
    const { api, runtime } = await setUp();
    api.setFault({ type: "hang", skipCount: 3, requestCount: 1 }, "articles");
    const download = startDownload(runtime);
    await waitFor(() => expect(listBodyRequests(api)).toEqual(["page"]));

    jest.advanceTimersByTime(MINUTE_MS);
    await download;

    expect(listNewsIds(runtime)).toHaveLength(60);
  });

  it("keeps what arrived before the connection dropped", async () => {
    const { api, runtime } = await setUp();
    api.setSpecOnly(true);
    api.setFault({ type: "refusal", skipCount: 29 }, "article");

    await startDownload(runtime);

    expect(listNewsIds(runtime)).toHaveLength(29);
  });

  it("downloads the other articles when the server fails on one", async () => {
    const { api, runtime } = await setUp();
    api.setSpecOnly(true);
    api.setFault({ type: "status", status: 500, requestCount: 1 }, "article");

    await startDownload(runtime);

    expect(listNewsIds(runtime)).toHaveLength(59);
  });

  it("stops when the server asks for fewer requests", async () => {
    const { api, runtime } = await setUp();
    api.setFault({ type: "status", status: 429, skipCount: 3 });

    await startDownload(runtime);

    expect(api.requests).toHaveLength(4);
  });
});
