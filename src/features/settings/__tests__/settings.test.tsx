import { screen } from "@testing-library/react-native";
import { NavigationBar } from "expo-navigation-bar";

import { LEAD_TITLE, tapLabel } from "../../../../tests/support/reader-actions";
import { renderScreen, setUpApp } from "../../../../tests/support/render-app";
import { buildStoredArticles } from "../../../../tests/support/stored-articles";

const CACHE_ROW = /^مسح الذاكرة المؤقتة/;

const openSettings = () => renderScreen("Settings");
const reopenSettings = (app) => app.launchScreen("Settings");

async function clearCache() {
  await tapLabel(CACHE_ROW);
  await screen.findByText(/^مُسحت الذاكرة المؤقتة/);
}

/** Settings stays open above Home, offline. */
async function clearCacheAboveHome() {
  const app = await renderScreen("Home");
  await screen.findByText(LEAD_TITLE);
  await app.setIsOnline(false);
  await tapLabel("الإعدادات");
  await clearCache();
  return app;
}

describe("preferences", () => {
  it("keeps the theme across a restart", async () => {
    const app = await openSettings();

    await tapLabel("داكن");
    await reopenSettings(app);

    expect(screen.getByRole("radio", { name: "داكن" })).toBeChecked();
  });

  it.each([
    ["داكن", "light"],
    ["فاتح", "dark"],
  ])(
    "gives Android's navigation bar buttons that suit the theme %s",
    async (theme, expectedStyle) => {
      await openSettings();

      await tapLabel(theme);

      expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe(
        expectedStyle,
      );
    },
  );

  it("enlarges the sample with the text size", async () => {
    await openSettings();

    await tapLabel("تكبير الخط");

    expect(screen.getByText(/^هكذا يظهر/)).toHaveStyle({ fontSize: 22 });
  });

  it("keeps data saver across a restart", async () => {
    const app = await openSettings();

    await tapLabel(/^توفير البيانات/);
    await reopenSettings(app);

    expect(screen.getByRole("switch", { name: /^توفير/ })).toBeChecked();
  });

  it("shows the state that the reader picks", async () => {
    await openSettings();

    await tapLabel("ولايتي، الخرطوم");
    await tapLabel(/^كسلا/);

    expect(
      screen.getByRole("button", { name: "ولايتي، كسلا" }),
    ).toBeOnTheScreen();
  });
});

describe("clear cache", () => {
  it("includes the native cache in its size", async () => {
    const app = await setUpApp({ isOnline: false });
    app.nativeCache.getByteCount.mockResolvedValue(3_100_000);

    await app.launchScreen("Settings");

    expect(await screen.findByText(/^3\.\d ميغابايت/)).toBeOnTheScreen();
  });

  it("removes the stored responses", async () => {
    const app = await clearCacheAboveHome();

    expect(app.storage.dump()).not.toContain("a-1001");
  });

  it("removes the opened articles", async () => {
    const app = await renderScreen("Settings", {
      storedRecords: buildStoredArticles("opened-articles", 1),
    });

    await clearCache();

    expect(app.storage.dump()).not.toContain("خبر مخزّن");
  });

  it("removes the images", async () => {
    const app = await openSettings();

    await clearCache();

    expect(app.nativeCache.clear).toHaveBeenCalledTimes(1);
  });

  it("measures the cache again", async () => {
    await clearCacheAboveHome();

    expect(await screen.findByText("فارغة")).toBeOnTheScreen();
  });

  it("removes the responses held in memory", async () => {
    await clearCacheAboveHome();

    await tapLabel("رجوع");

    expect(await screen.findByText(/^لا يوجد اتصال/)).toBeOnTheScreen();
  });

  it("lets Home load again", async () => {
    const app = await clearCacheAboveHome();
    await app.setIsOnline(true);

    await tapLabel("رجوع");

    expect(await screen.findByText(LEAD_TITLE)).toBeOnTheScreen();
  });

  it("keeps the reader's own data", async () => {
    const storedRecords = {
      settings: { theme: "dark" },
      ...buildStoredArticles("saved-articles", 1),
      ...buildStoredArticles("downloaded-articles", 1),
    };

    const app = await renderScreen("Settings", { storedRecords });

    await clearCache();

    expect(await app.storage.getAllKeys()).toEqual(
      expect.arrayContaining(Object.keys(storedRecords)),
    );
  });

  it("reports images that it could not remove", async () => {
    const app = await openSettings();
    app.nativeCache.clear.mockRejectedValue(new Error("file is busy"));

    await tapLabel(CACHE_ROW);

    expect(await screen.findByText(/^تعذّر مسح/)).toBeOnTheScreen();
  });
});

describe("without the content API", () => {
  async function launchWithoutContentApi(screenName) {
    const app = await setUpApp();
    app.sources.contentApiUrl = undefined;
    await app.launchScreen(screenName);
  }

  it("has no notifications switch", async () => {
    await launchWithoutContentApi("Settings");

    expect(screen.queryByText(/^إشعارات/)).not.toBeOnTheScreen();
  });

  it("names no verify request in the erase warning", async () => {
    await launchWithoutContentApi("Settings");

    await tapLabel("محو كل بياناتي");

    expect(screen.getByText(/^يُمحى/)).not.toHaveTextContent(/التحقق/);
  });

  it("lists neither verify requests nor a push token as sent data", async () => {
    await launchWithoutContentApi("About");

    expect(
      screen.queryByText(/^(طلبات التحقق|رمز الإشعارات)$/),
    ).not.toBeOnTheScreen();
  });
});
