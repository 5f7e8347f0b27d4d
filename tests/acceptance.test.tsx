import { act, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";

import { openMap, tapRegion } from "./support/map-actions";
import { openService, selectOption } from "./support/open-service";
import {
  listNotificationTitles,
  renderAppWithPush,
  tapNotification,
} from "./support/push-actions";
import {
  findListedTitles,
  getListedIds,
  LEAD_TITLE,
  openArticle,
  tap,
  typeText,
} from "./support/reader-actions";
import { renderApp, setAppState, setUpApp } from "./support/render-app";
import { openVerifyScreen, submitClaim } from "./support/verify-actions";

describe("check 1: a fresh install", () => {
  it('lists the latest articles under "All"', async () => {
    await renderApp();

    expect((await findListedTitles())[0]).toMatch(LEAD_TITLE);
    expect(screen.getByRole("tab", { name: "الكل" })).toBeSelected();
  });

  it("asks for no account", async () => {
    await renderApp();
    await findListedTitles();

    expect(
      screen.queryByText(/تسجيل الدخول|إنشاء حساب|كلمة المرور/),
    ).not.toBeOnTheScreen();
  });
});

describe("check 2: a live breaking item", () => {
  async function launchWithBreakingItem() {
    const app = await setUpApp();
    app.api.publishBreakingItem({
      articleId: "a-1001",
      title: "افتتاح الجسر",
      expiresAt: "2027-01-10T14:08:00Z",
    });
    await app.launch();
  }

  it("shows the live breaking item in a red bar", async () => {
    await launchWithBreakingItem();

    expect(await screen.findByText("افتتاح الجسر")).toBeOnTheScreen();
    expect(screen.getByTestId("breaking-bar")).toHaveStyle({
      backgroundColor: "#B00E18",
    });
  });

  it("opens the article when the bar is tapped", async () => {
    await launchWithBreakingItem();

    await tap("link", "عاجل: افتتاح الجسر");

    expect(
      await screen.findByRole("heading", { name: LEAD_TITLE }),
    ).toBeOnTheScreen();
  });
});

describe("check 3: a breaking push", () => {
  const ITEM = { articleId: "a-1001", title: "افتتاح الجسر" };

  /** The fake API pushes each article once, so this stands for one that does not. */
  function repeatPush(app) {
    return act(async () =>
      app.pushGateway.deliverPayload({ type: "breaking", ...ITEM }),
    );
  }

  async function publishInBackground() {
    const app = await renderAppWithPush();
    await setAppState("background");
    app.api.publishBreakingItem(ITEM);
    return app;
  }

  it("delivers exactly one notification for a breaking item", async () => {
    const app = await publishInBackground();

    expect(listNotificationTitles(app)).toEqual(["افتتاح الجسر"]);
  });

  it("delivers no second notification when the push repeats after the tap", async () => {
    const app = await publishInBackground();
    await tapNotification(app);
    await setAppState("active");

    await repeatPush(app);

    expect(listNotificationTitles(app)).toEqual([]);
  });

  it("opens the article when the notification is tapped", async () => {
    const app = await publishInBackground();

    await tapNotification(app);
    await setAppState("active");

    expect(
      await screen.findByRole("heading", { name: LEAD_TITLE }),
    ).toBeOnTheScreen();
  });
});

describe("check 4: the section filter", () => {
  it("lists only sports articles when sports is selected", async () => {
    const { api } = await renderApp();
    await screen.findByText(LEAD_TITLE);

    await tap("tab", "رياضة");

    const sections = (await findListedTitles()).map(
      (title) =>
        api.content.articles.find((article) => article.title === title).section,
    );
    expect(new Set(sections)).toEqual(new Set(["sports"]));
  });
});

describe("check 5: the map", () => {
  it("opens a state's articles when the state is tapped on the map", async () => {
    const { api } = await renderApp();
    await openMap();

    await tapRegion("GZ");

    await screen.findByRole("heading", { name: "أخبار ولاية الجزيرة" });
    await screen.findByTestId("paged-list");
    const stateCodes = getListedIds().map(
      (id) =>
        api.content.articles.find((article) => article.id === id).stateCode,
    );
    expect(new Set(stateCodes)).toEqual(new Set(["GZ"]));
  });

  it("shows the empty message when a country with no articles is tapped", async () => {
    await renderApp();
    await openMap();
    await tap("tab", "العالم");

    await tapRegion("DZ");

    await screen.findByRole("heading", { name: "السودانيون في الجزائر" });
    expect(
      await screen.findByText("لا توجد أخبار لهذه المنطقة بعد"),
    ).toBeOnTheScreen();
  });
});

describe("check 6: currency conversion", () => {
  it("converts 10 USD at a sell rate of 2000 to 20000.00 SDG", async () => {
    const { api, launch } = await setUpApp();
    api.content.rates.find((rate) => rate.code === "USD").sell = 2000;
    await launch();
    await openService("أسعار العملات");

    await typeText("المبلغ", "10");

    expect(await screen.findByText("20000.00")).toBeOnTheScreen();
  });
});

describe("check 7: BBAN validation", () => {
  it("names length 10 and gives no result for 11 digits", async () => {
    const { api } = await renderApp();
    const bank = api.content.bankFormats.find(
      (format) => format.accountLength === 10,
    );
    await openService("رقم BBAN");
    await selectOption("البنك", bank.nameAr);
    await typeText("رقم الحساب", "1234567890");
    await screen.findByRole("button", { name: "نسخ رقم BBAN" });

    await typeText("رقم الحساب", "12345678901");

    expect(await screen.findByRole("alert")).toHaveTextContent(/10 أرقام/);
    expect(
      screen.queryByRole("button", { name: "نسخ رقم BBAN" }),
    ).not.toBeOnTheScreen();
  });
});

describe("check 8: an offline verify request", () => {
  const CLAIM_OF_20_CHARACTERS = "أغلق جسر النيل اليوم";

  async function submitInAirplaneMode() {
    const app = await renderApp({ isOnline: false });
    await openVerifyScreen();
    await submitClaim(CLAIM_OF_20_CHARACTERS);
    return app;
  }

  it("queues a claim in airplane mode", async () => {
    await submitInAirplaneMode();

    expect(await screen.findByText("في انتظار الاتصال")).toBeOnTheScreen();
  });

  it("shows the queued claim's reference code on reconnect", async () => {
    const app = await submitInAirplaneMode();
    await screen.findByText("في انتظار الاتصال");

    await app.setIsOnline(true);

    expect(await screen.findByText("تم الإرسال")).toBeOnTheScreen();
    expect(app.api.verifyRequests).toMatchObject([
      { body: { claimText: CLAIM_OF_20_CHARACTERS } },
    ]);
    const [{ serverRef }] = app.api.verifyRequests;
    expect(screen.getByText(new RegExp(serverRef))).toBeOnTheScreen();
  });
});

describe("check 9: search normalisation", () => {
  it("finds «الإقتصاد» when the reader types it without the hamza", async () => {
    await renderApp();
    await tap("button", "بحث");

    await typeText("ابحث في الأخبار", "الاقتصاد");

    expect(await findListedTitles()).toContain(
      "السمسم ينعش الإقتصاد في القضارف مع ذروة موسم الحصاد",
    );
  });
});

describe("check 10: night mode", () => {
  const BODY_TEXT = "نص الخبر في الوضع الليلي";

  async function openArticleInDarkTheme() {
    const { api } = await renderApp();
    api.content.articles.find(({ id }) => id === "a-1001").bodyHtml =
      `<p style="color: #000">${BODY_TEXT}</p>`;
    await tap("button", "الإعدادات");
    await tap("radio", "داكن");
    await tap("button", "رجوع");
    await openArticle(LEAD_TITLE);
  }

  function findBackgroundColor(element) {
    const styles = [element.props.style].flat(Infinity);
    const color = styles.findLast((style) => style?.backgroundColor);
    return color?.backgroundColor ?? findBackgroundColor(element.parent);
  }

  it("renders the article body as light text on a dark background", async () => {
    await openArticleInDarkTheme();

    const body = await screen.findByText(BODY_TEXT);
    expect(body).toHaveStyle({ color: "#F7F5F0" });
    expect(findBackgroundColor(body)).toBe("#0E0D0C");
  });

  it("keeps the breaking bar red", async () => {
    await openArticleInDarkTheme();

    expect(await screen.findByTestId("breaking-bar")).toHaveStyle({
      backgroundColor: "#B00E18",
    });
  });
});

describe("check 11: offline reading", () => {
  it("opens a read article from the cache, with the offline banner, after a restart", async () => {
    const app = await setUpApp();
    app.api.publishArticle({
      title: "خبر مقروء",
      bodyHtml: "<p>نص الخبر المقروء</p>",
    });
    await app.launch();
    await openArticle("خبر مقروء");

    await app.setIsOnline(false);
    await app.launch();
    await openArticle("خبر مقروء");

    expect(await screen.findByText("نص الخبر المقروء")).toBeOnTheScreen();
    expect(screen.getByText("غير متصل – آخر تحديث 2:08 م")).toBeOnTheScreen();
  });
});

describe("check 12: a denied permission", () => {
  async function denyPermissionAndOpenSettings() {
    const app = await setUpApp({ storedRecords: { "push-registration": {} } });
    app.pushGateway.promptAnswer = "denied";
    await app.launch();
    await tap("button", "تفعيل الإشعارات");
    await tap("button", "الإعدادات");
  }

  it("shows the system-disabled message on the toggle", async () => {
    await denyPermissionAndOpenSettings();

    expect(
      await screen.findByRole("switch", {
        name: "إشعارات الأخبار العاجلة، معطّلة في إعدادات النظام",
      }),
    ).not.toBeChecked();
  });

  it("links to the system settings", async () => {
    await denyPermissionAndOpenSettings();

    await tap("button", "فتح إعدادات النظام");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
