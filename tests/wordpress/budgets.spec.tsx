import { screen } from "@testing-library/react-native";

import { createArticles } from "../../dev/fixtures/create-articles";
import { LEAD_TITLE, tap } from "../support/reader-actions";
import {
  download,
  renderWordPressApp,
  setUpWordPressApp,
  site,
} from "./set-up-app";
import { sumBytes } from "./set-up-site";

const FIXTURES = createArticles(0, 0);

describe("budgets", () => {
  /** 500 words each, which no neighbour repeats within gzip's window. */
  function buildLongPosts(count) {
    const words = FIXTURES.flatMap(({ bodyHtml }) =>
      bodyHtml.match(/[\u0621-\u0652]+/g),
    ).filter(Boolean);
    return FIXTURES.slice(0, count).map(({ title, tags }, index) => ({
      title,
      tags,
      minutesAgo: 1 + index / 10,
      content: Array.from(
        { length: 500 },
        (_, offset) => words[(index * 500 + offset) % words.length],
      ).join(" "),
    }));
  }

  it("shows the first headline after one round trip and 8 KB", async () => {
    const app = await setUpWordPressApp();
    let firstRequests;
    site.proxy.beforeResponse = async (request) => {
      // Only what was sent before any response arrived is ever answered.
      firstRequests ??= [...site.proxy.requests];
      if (!firstRequests.includes(request)) await new Promise(() => undefined);
    };

    await app.launch();

    await screen.findByText(LEAD_TITLE);
    expect(
      sumBytes(firstRequests.filter(({ byteCount }) => byteCount)),
    ).toBeLessThanOrEqual(8000);
  });

  it("downloads 60 articles of 500 words in 200 KB", async () => {
    await site.publishPosts(buildLongPosts(60));
    await renderWordPressApp();
    site.proxy.requests = [];

    await download();

    expect(sumBytes(site.proxy.requests)).toBeLessThanOrEqual(200_000);
  });

  it("checks the downloaded articles for changes in 2 KB", async () => {
    await site.publishPosts(buildLongPosts(60));
    await renderWordPressApp();
    await download();
    await tap("button", "على هاتفك");
    site.proxy.requests = [];

    await tap("button", "تحديث الآن");

    await screen.findByRole("button", { name: "تحديث الآن" });
    expect(site.proxy.requests).not.toEqual([]);
    expect(sumBytes(site.proxy.requests)).toBeLessThanOrEqual(2000);
  });
});
