import { screen } from "@testing-library/react-native";

import { listRequests } from "../../../../tests/support/api-requests";
import {
  getListedIds,
  LEAD_TITLE,
  pullToRefresh,
  scrollToListEnd,
  tapLabel,
} from "../../../../tests/support/reader-actions";
import { setUpApp } from "../../../../tests/support/render-app";
import {
  EGYPT,
  END_OF_LIST,
  KASSALA,
  listFollowedNames,
  openFollowedFeed,
  replaceArticles,
  waitForIds,
} from "./following-actions";

const JAZIRAH = { kind: "state", code: "GZ", name: "الجزيرة" };
const HALA = { kind: "writer", id: "w-1", name: "هالة النور" };

function buildRows(prefix, count, getAge, fields) {
  return Array.from({ length: count }, (_, index) => [
    `${prefix}${index}`,
    getAge(index),
    fields,
  ]);
}

function buildColumn(writerId, authorName) {
  return { section: "opinion", writerId, authorName };
}

describe("the chip", () => {
  const listFirstChips = () =>
    screen
      .getAllByRole("tab")
      .slice(0, 2)
      .map((chip) => chip.props.accessibilityLabel);

  it("is absent until something is followed", async () => {
    await (await setUpApp()).launchScreen("Home");

    expect(listFirstChips()).toEqual(["الكل", "سياسة"]);
  });

  it("stands after «الكل»", async () => {
    await openFollowedFeed([KASSALA]);

    expect(listFirstChips()).toEqual(["الكل", "أتابع"]);
  });
});

describe("the merged list", () => {
  const MIXED_ROWS = [
    ["kassala", 1, { stateCode: "KA" }],
    ["column", 2, buildColumn("w-1", "هالة النور")],
    ["other-column", 3, buildColumn("w-2", "الطيب إدريس")],
    ["both", 4, { stateCode: "KA", countryCode: "EG" }],
    ["khartoum", 5, { stateCode: "KH" }],
    ["egypt", 6, { countryCode: "EG" }],
  ];

  it.each([
    ["the content API", false],
    ["a server that ignores the writer filter", true],
  ])(
    "orders the followed lists of %s by date, each article once",
    async (_, isSpecOnly) => {
      await openFollowedFeed([EGYPT, HALA, KASSALA], (api) => {
        api.setSpecOnly(isSpecOnly);
        replaceArticles(api, MIXED_ROWS);
      });

      await waitForIds(["kassala", "column", "both", "egypt"]);
    },
  );

  describe("with a busy and a quiet region", () => {
    const BUSY_ROWS = buildRows("k", 30, (index) => index + 1, {
      stateCode: "KA",
    });
    const BUSY_IDS = BUSY_ROWS.map(([id]) => id);
    const openFeed = () =>
      openFollowedFeed([JAZIRAH, KASSALA], (api) =>
        replaceArticles(api, [
          ...BUSY_ROWS,
          ["quiet", 25.5, { stateCode: "GZ" }],
        ]),
      );

    it("holds back an article until the other list reaches its date", async () => {
      await openFeed();

      await waitForIds(BUSY_IDS.slice(0, 20));
    });

    it("inserts that article by date on the next page", async () => {
      await openFeed();
      await waitForIds(BUSY_IDS.slice(0, 20));

      await scrollToListEnd();

      await waitForIds([
        ...BUSY_IDS.slice(0, 25),
        "quiet",
        ...BUSY_IDS.slice(25),
      ]);
    });

    it("shows all that the phone holds on an offline launch", async () => {
      const app = await openFeed();
      await waitForIds(BUSY_IDS.slice(0, 20));
      await app.setIsOnline(false);

      await app.launchScreen("Home");
      await tapLabel("أتابع");

      await waitForIds([...BUSY_IDS.slice(0, 20), "quiet"]);
    });
  });

  describe("with a writer whose column is deep in an unfiltered list", () => {
    const openFeed = () =>
      openFollowedFeed([HALA, KASSALA], (api) => {
        api.setSpecOnly(true);
        replaceArticles(api, [
          ...buildRows(
            "c",
            65,
            (index) => index + 1,
            buildColumn("w-2", "الطيب إدريس"),
          ),
          ["recent", 30, { stateCode: "KA" }],
          ["hala", 99, buildColumn("w-1", "هالة النور")],
          ["old", 120, { stateCode: "KA" }],
        ]);
      });

    it("requests three pages, and then waits for the reader", async () => {
      const { api } = await openFeed();

      await screen.findByLabelText("عرض ما هو أقدم");

      expect(
        listRequests(api, "/articles").filter(({ query }) => query.writerId),
      ).toHaveLength(3);
    });

    it("shows the other lists as far back as those pages reach", async () => {
      await openFeed();

      await screen.findByLabelText("عرض ما هو أقدم");

      expect(getListedIds()).toEqual(["recent"]);
    });

    it("finds the column when the reader asks for older ones", async () => {
      await openFeed();

      await tapLabel("عرض ما هو أقدم");

      await waitForIds(["recent", "hala", "old"]);
    });
  });

  it("refreshes every list on a pull", async () => {
    const { api } = await openFollowedFeed([EGYPT, KASSALA], (api) =>
      replaceArticles(api, [["old", 3, { stateCode: "KA" }]]),
    );
    await screen.findByText(END_OF_LIST);
    replaceArticles(api, [
      ["egypt", 1, { countryCode: "EG" }],
      ["kassala", 2, { stateCode: "KA" }],
    ]);

    await pullToRefresh();

    await waitForIds(["egypt", "kassala"]);
  });

  it("shows the other lists under a banner when one fails", async () => {
    const app = await setUpApp({
      storedRecords: { follows: { follows: [JAZIRAH, KASSALA] } },
    });
    await app.launchScreen("Home");
    await screen.findByText(LEAD_TITLE);
    app.api.setFault({ type: "status", status: 503, skipCount: 1 }, "articles");

    await tapLabel("أتابع");

    expect(await screen.findByText(/^تعذّر التحديث/)).toBeOnTheScreen();
    expect(getListedIds()).not.toEqual([]);
  });

  it("keeps the follows editable when nothing can load", async () => {
    await openFollowedFeed([KASSALA], (api) =>
      api.setFault({ type: "status", status: 503 }, "articles"),
    );

    await screen.findByText("تعذّر التحميل");

    expect(listFollowedNames()).toEqual(["كسلا"]);
  });

  it("says so when the followed lists are empty", async () => {
    await openFollowedFeed([KASSALA], (api) => replaceArticles(api, []));

    expect(
      await screen.findByText("لا أخبار بعد عمّا تتابعه"),
    ).toBeOnTheScreen();
  });
});
