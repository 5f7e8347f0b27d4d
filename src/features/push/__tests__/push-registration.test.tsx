import { screen, waitFor } from "@testing-library/react-native";

import {
  expectServerTokens,
  PUSH_SWITCH,
  renderAppWithPush,
} from "../../../../tests/support/push-actions";
import { LEAD_TITLE, tap } from "../../../../tests/support/reader-actions";
import {
  renderApp,
  setAppState,
  setUpApp,
} from "../../../../tests/support/render-app";

const TOKEN = "fake-device-token";
const FIRST_LAUNCH = { storedRecords: { "push-registration": {} } };
const SHEET_TITLE = "اعرف العاجل فور وقوعه";

const findHeadline = () => screen.findByRole("link", { name: LEAD_TITLE });
const waitForFailure = (app) =>
  waitFor(() => expect(app.storage.dump()).toMatch(/synchronization_failed/));

describe("first launch", () => {
  it("explains notifications before it prompts or requests a token", async () => {
    const { pushGateway } = await renderApp(FIRST_LAUNCH);

    await screen.findByText(SHEET_TITLE);

    expect(pushGateway).toMatchObject({ promptCount: 0, isTokenIssued: false });
  });

  it("registers the token after the reader enables notifications", async () => {
    const app = await renderApp(FIRST_LAUNCH);

    await tap("button", "تفعيل الإشعارات");

    await expectServerTokens(app, [TOKEN]);
  });

  it("neither prompts nor asks again after the reader declines", async () => {
    const app = await renderApp(FIRST_LAUNCH);
    await tap("button", "ليس الآن");

    await app.launch();
    await findHeadline();

    expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen();
    expect(app.pushGateway.promptCount).toBe(0);
  });

  it("shows no sheet until Home has headlines", async () => {
    await renderApp({ ...FIRST_LAUNCH, isOnline: false });

    await screen.findByText("لا يوجد اتصال بالإنترنت");

    expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen();
  });

  it("holds the sheet back while another screen covers Home", async () => {
    const app = await setUpApp(FIRST_LAUNCH);
    app.api.setFault({ type: "hang" }, "articles");
    await app.launch();
    await tap("button", "الإعدادات");
    app.api.clearFaults();
    await screen.findByText(LEAD_TITLE, { includeHiddenElements: true });
    expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen();

    await tap("button", "رجوع");

    expect(await screen.findByText(SHEET_TITLE)).toBeOnTheScreen();
  });
});

describe("registration", () => {
  it("retries a failed registration on the next launch", async () => {
    const app = await renderApp();
    app.api.setFault({ type: "status", status: 503 }, "push-tokens");
    await tap("button", "الإعدادات");
    await tap("switch", PUSH_SWITCH);
    await waitForFailure(app);
    app.api.clearFaults();

    await app.launch();

    await expectServerTokens(app, [TOKEN]);
  });

  it("registers at launch when Home has no headlines", async () => {
    const app = await setUpApp({
      storedRecords: { "push-registration": { breakingPush: true } },
    });
    app.api.content.articles = [];
    app.pushGateway.permission = "granted";

    await app.launch();

    await expectServerTokens(app, [TOKEN]);
  });

  it("completes an offline opt-in on reconnection", async () => {
    const app = await renderApp({ isOnline: false });
    await tap("button", "الإعدادات");
    await tap("switch", PUSH_SWITCH);
    await screen.findByText("يكتمل التفعيل عند الاتصال بالخادم");

    await app.setIsOnline(true);

    await expectServerTokens(app, [TOKEN]);
  });

  it("sends an unchanged token only once", async () => {
    const app = await renderAppWithPush();
    await app.launch();
    await tap("button", "الإعدادات");

    await tap("switch", PUSH_SWITCH);
    await expectServerTokens(app, []);

    const posts = app.api.requests.filter(({ method }) => method === "POST");
    expect(posts).toHaveLength(1);
  });

  it("replaces a changed token on the server", async () => {
    const app = await renderAppWithPush();

    app.pushGateway.changeToken("new:token/+=");

    await expectServerTokens(app, ["new:token/+="]);
  });

  it("retries a failed unregistration on the next launch", async () => {
    const app = await renderAppWithPush();
    app.api.setFault({ type: "status", status: 503 }, "push-tokens");
    await tap("switch", PUSH_SWITCH);
    await waitForFailure(app);
    app.api.clearFaults();

    await app.launch();

    await expectServerTokens(app, []);
  });

  it("unregisters a token whose registration response was lost", async () => {
    const app = await renderApp();
    app.api.setFault({ type: "lost-response", requestCount: 1 }, "push-tokens");
    await tap("button", "الإعدادات");
    await tap("switch", PUSH_SWITCH);
    await expectServerTokens(app, [TOKEN]);

    await tap("switch", PUSH_SWITCH);

    await expectServerTokens(app, []);
  });
});

describe("system permission", () => {
  it("turns on when the reader returns after granting it", async () => {
    const app = await renderApp();
    app.pushGateway.promptAnswer = "denied";
    await tap("button", "الإعدادات");
    await tap("switch", PUSH_SWITCH);
    await screen.findByText("معطّلة في إعدادات النظام");

    await setAppState("background");
    app.pushGateway.permission = "granted";
    await setAppState("active");

    await expectServerTokens(app, [TOKEN]);
    expect(screen.getByRole("switch", { name: PUSH_SWITCH })).toBeChecked();
  });

  it("unregisters when the reader revokes it", async () => {
    const app = await renderAppWithPush();

    await setAppState("background");
    app.pushGateway.permission = "denied";
    await setAppState("active");

    await expectServerTokens(app, []);
  });

  it("reads as disabled after a refusal that Android could ask again", async () => {
    const app = await renderApp();
    app.pushGateway.promptAnswer = "undetermined";
    await tap("button", "الإعدادات");

    await tap("switch", PUSH_SWITCH);

    expect(await screen.findByText(/^معطّلة في/)).toBeOnTheScreen();
  });
});

describe("without the content API", () => {
  it("shows no sheet", async () => {
    // This launch stores the headlines that the next one shows.
    const app = await renderApp(FIRST_LAUNCH);
    await screen.findByText(SHEET_TITLE);
    app.sources.contentApiUrl = undefined;

    await app.launch();
    await findHeadline();

    expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen();
  });

  it("requests no token", async () => {
    const app = await setUpApp({
      storedRecords: { "push-registration": { breakingPush: true } },
    });
    app.sources.contentApiUrl = undefined;
    app.pushGateway.permission = "granted";

    await app.launch();
    await tap("button", "الإعدادات");

    expect(app.pushGateway.isTokenIssued).toBe(false);
  });
});

describe("without a transport", () => {
  it("shows no sheet in a build without credentials", async () => {
    const app = await setUpApp(FIRST_LAUNCH);
    app.pushGateway.isConfigured = false;

    await app.launch();
    await findHeadline();

    expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen();
  });

  it("reports notifications as unavailable when no token is issued", async () => {
    const app = await renderApp();
    app.pushGateway.token = null;
    await tap("button", "الإعدادات");

    await tap("switch", PUSH_SWITCH);

    expect(await screen.findByText(/^غير متاحة/)).toBeOnTheScreen();
  });
});
