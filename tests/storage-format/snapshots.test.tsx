import { screen, waitFor } from "@testing-library/react-native";

import { createCategoriesResource } from "@/api/wordpress/categories";
import { createCommonTagsResource } from "@/api/wordpress/tags";
import { createWordPressNews } from "@/api/wordpress/wordpress-news";

import { DATA_SCREENS } from "../faults/data-screens";
import { getListedIds, LEAD_TITLE, tapLabel } from "../support/reader-actions";
import { startRuntime } from "../support/start-runtime";
import { setUpAppFromSnapshot } from "./snapshot";

async function openScreen(version, ...route) {
  const app = await setUpAppFromSnapshot(version);
  await app.launchScreen(...route);
  return app;
}

describe.each([1, 2])("format %i", (version) => {
  it.each(DATA_SCREENS.filter(({ cacheKey }) => cacheKey))(
    "opens the stored $name",
    async ({ route, content }) => {
      const { logger } = await openScreen(version, ...route);

      expect(await screen.findAllByText(content)).not.toHaveLength(0);
      expect(await logger.readLines()).toEqual([
        expect.stringContaining("record_dropped"),
      ]);
    },
  );

  it("applies the stored theme and text size", async () => {
    await openScreen(version, "Home");

    expect(await screen.findByText(/^الجماهير/)).toHaveStyle({
      color: "#F7F5F0",
      fontSize: 20,
    });
  });

  it("keeps the dismissed breaking item hidden", async () => {
    const app = await setUpAppFromSnapshot(version);

    await app.launch();

    await screen.findByText(LEAD_TITLE);
    expect(screen.queryByTestId("breaking-bar")).not.toBeOnTheScreen();
  });

  it.each(["توفير البيانات", "إشعارات الأخبار العاجلة"])(
    "keeps «%s» on",
    async (label) => {
      const app = await setUpAppFromSnapshot(version);
      await app.pushGateway.requestPermission();

      await app.launchScreen("Settings");

      await waitFor(() =>
        expect(screen.getByLabelText(new RegExp(`^${label}`))).toBeChecked(),
      );
    },
  );

  it.each([
    ["المحفوظة", ["a-1001"]],
    ["المنزّلة", ["a-1001", "a-1002", "a-1005"]],
    ["المقروءة", ["a-1001"]],
  ])("lists the articles of «%s»", async (segment, expectedIds) => {
    await openScreen(version, "SavedArticles");

    await tapLabel(segment);

    expect(getListedIds("saved-list")).toEqual(
      expect.arrayContaining(expectedIds),
    );
  });

  it("keeps the downloaded rates when the cache is cleared", async () => {
    const { responses } = await startRuntime(
      await setUpAppFromSnapshot(version),
    );

    await responses.clear();

    expect((await responses.loadIndex()).has("/rates")).toBe(true);
  });

  it("lists the recent search", async () => {
    await openScreen(version, "Search");

    expect(await screen.findByText("البجراوية")).toBeOnTheScreen();
  });

  it("restores the verify draft", async () => {
    await openScreen(version, "Verify");

    expect(
      await screen.findByDisplayValue("مسودة تجريبية لم تكتمل"),
    ).toBeOnTheScreen();
  });

  it("lists the accepted and the queued verify request", async () => {
    await openScreen(version, "Verify");

    await tapLabel("طلباتي");

    expect(
      await screen.findByText("ادعاء تجريبي وصل إلى فريق التحرير"),
    ).toBeOnTheScreen();
    expect(screen.getByText("ادعاء تجريبي ينتظر الاتصال")).toBeOnTheScreen();
  });
});

describe("what format 2 added", () => {
  async function startFromSnapshot() {
    return startRuntime(await setUpAppFromSnapshot(2));
  }

  it("keeps the notice on a withdrawn saved article", async () => {
    await openScreen(2, "Article", { articleId: "a-900" });

    expect(await screen.findByText(/هذه نسختك المحفوظة/)).toBeOnTheScreen();
  });

  const SITE = "https://paper.example";

  it.each([
    ["categories", createCategoriesResource(SITE), [{ name: "اقتصاد" }]],
    ["tags", createCommonTagsResource(SITE), [{ name: "ولاية الجزيرة" }]],
    [
      "region search",
      createWordPressNews(SITE, {}).createArticleListResource({
        countryCode: "MX",
      }),
      { items: [{ id: "7" }], isRegionSearch: true },
    ],
  ])("keeps a WordPress site's %s", async (_, resource, expectedValue) => {
    const { resourceLoader } = await startFromSnapshot();

    const { value } = await resourceLoader.readCachedResource(resource);

    expect(value).toMatchObject(expectedValue);
  });

  it("keeps the progress of a cut update", async () => {
    const { offlineDownload } = await startFromSnapshot();

    expect(offlineDownload.record.getState().progress).toEqual({
      storedCount: 3,
      totalCount: 60,
    });
  });

  it("keeps the follows", async () => {
    const { follows } = await startFromSnapshot();

    expect(follows.getState().follows.map(({ name }) => name)).toEqual([
      "الجزيرة",
      "هالة النور",
    ]);
  });

  it("keeps automatic updates off", async () => {
    const { offlineDownload } = await startFromSnapshot();

    expect(offlineDownload.record.getState().isAutomaticUpdateEnabled).toBe(
      false,
    );
  });

  it("keeps the newest headline of the last visit", async () => {
    const { visit } = await startFromSnapshot();

    expect(visit.getState().newestSeenAt).toBe(1799582760000);
  });

  it("keeps the prayer location and the currency", async () => {
    const { settings } = await startFromSnapshot();

    expect(settings.getState()).toMatchObject({
      prayerLocationId: "city:cairo",
      sourceCurrencyCode: "SAR",
    });
  });
});
