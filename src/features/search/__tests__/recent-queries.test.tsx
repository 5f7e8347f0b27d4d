import { screen } from "@testing-library/react-native";

import {
  findListedTitles,
  openArticle,
  tapLabel,
} from "../../../../tests/support/reader-actions";
import {
  openSearch,
  SESAME_TITLE,
  submitQuery,
  typeQuery,
} from "./search-actions";

function storeRecentQueries(queries) {
  const searches = queries.map((query) => ({ query, at: "2027-01-09" }));
  return { storedRecords: { "recent-searches": { searches } } };
}

function listRecentQueries() {
  return screen
    .queryAllByLabelText(/^إزالة من سجل البحث/)
    .map(({ props }) => props.accessibilityLabel.split(": ")[1]);
}

describe("recent queries", () => {
  it("include a submitted query after a restart", async () => {
    const app = await openSearch();
    await submitQuery("السمسم");

    await app.launchScreen("Search");

    expect(listRecentQueries()).toEqual(["السمسم"]);
  });

  it("include a query whose result was opened", async () => {
    await openSearch();
    await typeQuery("السمسم");
    await openArticle(SESAME_TITLE);

    await tapLabel("رجوع");
    await tapLabel("مسح النص");

    expect(listRecentQueries()).toEqual(["السمسم"]);
  });

  it("hold one spelling of a query, at the top", async () => {
    await openSearch(storeRecentQueries(["كسلا", "الإقتصاد"]));

    await submitQuery("الاقتصاد");
    await tapLabel("مسح النص");

    expect(listRecentQueries()).toEqual(["الاقتصاد", "كسلا"]);
  });

  it("drop the oldest of 11", async () => {
    const queries = Array.from({ length: 10 }, (_, index) => `خبر ${index}`);
    await openSearch(storeRecentQueries(queries));

    await submitQuery("كسلا");
    await tapLabel("مسح النص");

    expect(listRecentQueries()).toEqual(["كسلا", ...queries.slice(0, 9)]);
  });

  it("can be removed one at a time", async () => {
    await openSearch(storeRecentQueries(["كسلا", "نيالا"]));

    await tapLabel("إزالة من سجل البحث: كسلا");

    expect(listRecentQueries()).toEqual(["نيالا"]);
  });

  it("can be cleared", async () => {
    await openSearch(storeRecentQueries(["كسلا", "نيالا"]));

    await tapLabel("مسح السجل");

    expect(listRecentQueries()).toEqual([]);
  });

  it("run again on a tap", async () => {
    await openSearch(storeRecentQueries(["السمسم"]));

    await tapLabel("السمسم");

    expect((await findListedTitles())[0]).toMatch(SESAME_TITLE);
  });
});
