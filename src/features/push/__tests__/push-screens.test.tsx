import { act, screen } from "@testing-library/react-native";

import {
  expectServerTokens,
  PUSH_SWITCH,
  tapNotification,
} from "../../../../tests/support/push-actions";
import { LEAD_TITLE, tapLabel } from "../../../../tests/support/reader-actions";
import { setAppState, setUpApp } from "../../../../tests/support/render-app";

const TOKEN = "fake-device-token";
const SHEET_TITLE = "اعرف العاجل فور وقوعه";
const PAYLOAD = { type: "breaking", articleId: "a-1001", title: "الجسر" };
const TAP = { notificationId: "1", payload: PAYLOAD };

/** A phone whose Home lists two articles. */
async function setUpPhone(
  pushRecord = { hasSeenExplanation: true },
  options = {},
) {
  const app = await setUpApp({
    ...options,
    storedRecords: { "push-registration": pushRecord },
  });
  app.api.content.articles.length = 2;
  return app;
}

async function launchForFirstTime(options) {
  const app = await setUpPhone({}, options);
  await app.launch();
  return app;
}

async function setUpEnabledPush() {
  const app = await setUpPhone({ breakingPush: true });
  app.pushGateway.permission = "granted";
  return app;
}

const findHeadline = () => screen.findByLabelText(LEAD_TITLE);
const findArticle = (name = LEAD_TITLE) =>
  screen.findByRole("heading", { name });

describe("the explanation", () => {
  it("comes before the prompt and the token request", async () => {
    const { pushGateway } = await launchForFirstTime();

    await screen.findByText(SHEET_TITLE);

    expect(pushGateway).toMatchObject({ promptCount: 0, isTokenIssued: false });
  });

  it("registers the token when the reader accepts", async () => {
    const app = await launchForFirstTime();

    await tapLabel("تفعيل الإشعارات");

    await expectServerTokens(app, [TOKEN]);
  });

  it("shows no prompt when the reader declines", async () => {
    const { pushGateway } = await launchForFirstTime();

    await tapLabel("ليس الآن");

    expect(pushGateway.promptCount).toBe(0);
  });

  it("does not return after the reader declines", async () => {
    const app = await launchForFirstTime();
    await tapLabel("ليس الآن");

    await app.launch();
    await screen.findByText(/2 شعبان/, { includeHiddenElements: true });

    expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen();
  });

  it("waits until Home has headlines", async () => {
    await launchForFirstTime({ isOnline: false });

    await screen.findByText("لا يوجد اتصال بالإنترنت");

    expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen();
  });

  it("waits while another screen covers Home", async () => {
    const app = await setUpPhone({});
    app.api.setFault({ type: "hang" }, "articles");
    await app.launch();
    await tapLabel("الإعدادات");
    app.api.clearFaults();
    await screen.findByText(/2 شعبان/, { includeHiddenElements: true });
    expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen();

    await tapLabel("رجوع");

    expect(await screen.findByText(SHEET_TITLE)).toBeOnTheScreen();
  });

  it.each([
    ["the content API", (app) => (app.sources.contentApiUrl = undefined)],
    ["credentials", (app) => (app.pushGateway.isConfigured = false)],
  ])("is absent without %s", async (_, removeRequirement) => {
    const app = await setUpPhone({});
    removeRequirement(app);

    await app.launch();
    await screen.findByText(/2 شعبان/, { includeHiddenElements: true });

    expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen();
  });
});

describe("a launch", () => {
  it("registers the token when Home has no headlines", async () => {
    const app = await setUpEnabledPush();
    app.api.content.articles = [];

    await app.launch();

    await expectServerTokens(app, [TOKEN]);
  });

  it("requests no token without the content API", async () => {
    const app = await setUpEnabledPush();
    app.sources.contentApiUrl = undefined;

    await app.launch();
    await tapLabel("الإعدادات");

    expect(app.pushGateway.isTokenIssued).toBe(false);
  });
});

describe("the switch in Settings", () => {
  async function turnSwitchOn(gatewayFields, options) {
    const app = await setUpPhone(undefined, options);
    Object.assign(app.pushGateway, gatewayFields);
    await app.launch();
    await tapLabel("الإعدادات");
    await tapLabel(PUSH_SWITCH);
    return app;
  }

  it("completes an offline opt-in on reconnection", async () => {
    const app = await turnSwitchOn({}, { isOnline: false });
    await screen.findByText("يكتمل التفعيل عند الاتصال بالخادم");

    await app.setIsOnline(true);

    await expectServerTokens(app, [TOKEN]);
  });

  it("unregisters the token when it is turned off", async () => {
    const app = await turnSwitchOn();
    await screen.findByLabelText(/للعاجل فقط$/);
    await expectServerTokens(app, [TOKEN]);

    await tapLabel(PUSH_SWITCH);

    await expectServerTokens(app, []);
  });

  it("turns on when the reader returns after granting the permission", async () => {
    const app = await turnSwitchOn({ promptAnswer: "denied" });
    await screen.findByText("معطّلة في إعدادات النظام");

    await setAppState("background");
    app.pushGateway.permission = "granted";
    await setAppState("active");

    await expectServerTokens(app, [TOKEN]);
    expect(screen.getByLabelText(PUSH_SWITCH)).toBeChecked();
  });

  it("reads as disabled after a refusal that Android could ask again", async () => {
    await turnSwitchOn({ promptAnswer: "undetermined" });

    expect(await screen.findByText(/^معطّلة في/)).toBeOnTheScreen();
  });

  it("reads as unavailable when no token is issued", async () => {
    await turnSwitchOn({ token: null });

    expect(await screen.findByText(/^غير متاحة/)).toBeOnTheScreen();
  });
});

it("refreshes the breaking bar on a message, before the next poll", async () => {
  const app = await setUpEnabledPush();
  await app.launch();
  await screen.findByText("عاجل");
  await expectServerTokens(app, [TOKEN]);

  app.api.publishBreakingItem({ articleId: "a-1001", title: "الجسر" });

  expect(await screen.findByLabelText("عاجل: الجسر")).toBeOnTheScreen();
});

describe("a tap", () => {
  async function launchByTap() {
    const app = await setUpEnabledPush();
    app.pushGateway.tapNotification(TAP);
    await app.launch();
    await findArticle();
    return app;
  }

  it("opens the article over Home on a cold start", async () => {
    await launchByTap();

    await tapLabel("رجوع");

    expect(await findHeadline()).toBeOnTheScreen();
  });

  it("opens the article over the one being read", async () => {
    const app = await launchByTap();
    app.pushGateway.deliverPayload({ ...PAYLOAD, articleId: "a-1002" });

    await tapNotification(app);
    await findArticle(/^الجماهير تعود/);
    await tapLabel("رجوع");

    expect(await findArticle()).toBeOnTheScreen();
  });

  it("is ignored when the system reports it again after an erase", async () => {
    const app = await launchByTap();
    await tapLabel("رجوع");
    await tapLabel("الإعدادات");
    await tapLabel("محو كل بياناتي");
    await tapLabel("محو نهائي");
    await screen.findByText(/^مُحيت كل بياناتك/);

    await act(async () => app.pushGateway.tapNotification(TAP));

    expect(await findHeadline()).toBeOnTheScreen();
  });
});
