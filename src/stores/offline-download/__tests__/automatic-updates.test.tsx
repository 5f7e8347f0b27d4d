import { waitFor } from "@testing-library/react-native";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/lib/durations";

import { resumeAt, setAppState } from "../../../../tests/support/render-app";
import { startRuntime } from "../../../../tests/support/start-runtime";
import { startDownload } from "../start-download";
import {
  getStatus,
  listBodyRequests,
  setUp,
  setUpDownloaded,
} from "./set-up-download";

describe("automatic updates", () => {
  /** A later launch, with one new article, that has not shown its headlines. */
  async function relaunch(app, elapsedMs) {
    jest.setSystemTime(Date.now() + elapsedMs);
    const { id } = app.api.publishArticle();
    return { runtime: await startRuntime(app), articleId: id };
  }

  function showHeadlines({ interfaceState }) {
    interfaceState.setState({ hasShownHeadlines: true });
  }

  async function expectStored({ articles }, articleId) {
    await waitFor(async () =>
      expect(await articles.readArticle(articleId)).not.toBeNull(),
    );
  }

  /** An update begins with a request for the headlines, in the same tick. */
  function expectNoUpdate({ queryClient }) {
    expect(queryClient.isFetching()).toBe(0);
  }

  it("fetch the new article on a launch three days later", async () => {
    const { app } = await setUpDownloaded();
    const { runtime, articleId } = await relaunch(app, 3 * DAY_MS);

    showHeadlines(runtime);

    await expectStored(runtime, articleId);
  });

  it("run on a return to the app", async () => {
    const { api, runtime } = await setUpDownloaded();
    showHeadlines(runtime);
    const { id } = api.publishArticle();

    await resumeAt(Date.now() + HOUR_MS);

    await expectStored(runtime, id);
  });

  it("run when the link recovers without a word from the network monitor", async () => {
    const { app } = await setUpDownloaded();
    const { runtime, articleId } = await relaunch(app, DAY_MS);
    app.link.isUp = false;
    showHeadlines(runtime);
    await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

    app.link.isUp = true;
    await runtime.resourceLoader.fetchResource(runtime.news.breakingResource);

    await expectStored(runtime, articleId);
  });

  it("wait for the headlines", async () => {
    const { app } = await setUpDownloaded();
    const { runtime } = await relaunch(app, DAY_MS);

    await resumeAt(Date.now());

    expect(app.api.requests).toEqual([]);
    expectNoUpdate(runtime);
  });

  it("run at most once an hour", async () => {
    const { app } = await setUpDownloaded();
    const { runtime } = await relaunch(app, 59 * MINUTE_MS);

    showHeadlines(runtime);

    expectNoUpdate(runtime);
  });

  it("wait for a first manual download", async () => {
    const { runtime } = await setUp();

    showHeadlines(runtime);

    expectNoUpdate(runtime);
  });

  it("do not follow a first download that the reader cancelled", async () => {
    const phone = await setUp();
    const download = startDownload(phone.runtime);
    phone.runtime.offlineDownload.run.getState().cancel();
    await download;
    const { runtime } = await relaunch(phone.app, DAY_MS);

    showHeadlines(runtime);

    expectNoUpdate(runtime);
  });

  it("do not run once they are switched off", async () => {
    const phone = await setUpDownloaded();
    phone.runtime.offlineDownload.setIsAutomaticUpdateEnabled(false);
    const { runtime } = await relaunch(phone.app, DAY_MS);

    showHeadlines(runtime);

    expectNoUpdate(runtime);
  });

  it("stop when the reader leaves the app", async () => {
    const { app } = await setUpDownloaded();
    const { runtime } = await relaunch(app, DAY_MS);
    app.api.setFault({ type: "hang" }, "article");
    showHeadlines(runtime);
    await waitFor(() => expect(listBodyRequests(app.api)).toHaveLength(1));

    await setAppState("background");

    await waitFor(() => expect(getStatus(runtime)).toBe("idle"));
  });
});
