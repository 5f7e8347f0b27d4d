import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Linking, Platform } from "react-native";
import { PanGestureHandler } from "react-native-gesture-handler";

import { LEAD_TITLE, tap } from "../../../tests/support/reader-actions";
import { renderApp, setUpApp } from "../../../tests/support/render-app";

const OTHER_TITLE = /^الجماهير تعود/;

const findArticle = (name) => screen.findByRole("heading", { name });

function openLink(articleId) {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  return act(async () => handleUrl({ url: `mogran://article/${articleId}` }));
}

afterEach(() => jest.restoreAllMocks());

it("returns through an article that was opened twice", async () => {
  await renderApp();
  await openLink("a-1001");
  await openLink("a-1002");
  await openLink("a-1001");
  await findArticle(LEAD_TITLE);

  await tap("button", "رجوع");
  await findArticle(OTHER_TITLE);
  await tap("button", "رجوع");

  expect(await findArticle(LEAD_TITLE)).toBeOnTheScreen();
});

it("opens one screen when the same article is opened twice in a row", async () => {
  await renderApp();
  await openLink("a-1001");
  await openLink("a-1001");
  await findArticle(LEAD_TITLE);

  await tap("button", "رجوع");

  expect(await screen.findByRole("tab", { name: "الرئيسية" })).toBeVisible();
});

it("has no Video tab without the content API", async () => {
  const app = await setUpApp();
  app.sources.contentApiUrl = undefined;

  await app.launchScreen("Services");

  expect(screen.getAllByRole("tab")).toHaveLength(4);
  expect(screen.queryByRole("tab", { name: "فيديو" })).not.toBeOnTheScreen();
});

describe.each([false, true])("with reduced motion %s", (isMotionReduced) => {
  async function coverHome() {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);
    await renderApp();
    await tap("button", "الإعدادات");
    await screen.findByText("المظهر");
  }

  it("keeps the covered screen laid out", async () => {
    await coverHome();

    const hiddenCards = screen.root.findAll(
      ({ props }) =>
        props["aria-hidden"] &&
        [props.style].flat().some((style) => style?.display === "none"),
    );

    expect(hiddenCards).toHaveLength(0);
  });

  it("goes back on iOS with a swipe from the right edge", async () => {
    jest.replaceProperty(Platform, "OS", "ios");
    await coverHome();

    const { props } = screen.UNSAFE_getAllByType(PanGestureHandler).at(-1);

    expect(props).toMatchObject({ enabled: true, activeOffsetX: -5 });
  });
});
