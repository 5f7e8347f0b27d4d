import { composeBulletin, selectBulletinArticles } from "../bulletin";

const NOW = Date.parse("2027-01-10T14:08:00+02:00");
const JAZIRAH = { kind: "state", code: "GZ", name: "الجزيرة" };

function buildArticle(id, ageHours, fields = {}) {
  return {
    id,
    title: `عنوان ${id}`,
    section: "society",
    publishedAt: new Date(NOW - ageHours * 3_600_000).toISOString(),
    ...fields,
  };
}

function buildArticles(prefix, count, ageHours, fields?) {
  return Array.from({ length: count }, (_, index) =>
    buildArticle(`${prefix}${index}`, ageHours + index, fields),
  );
}

function selectIds(articles) {
  return selectBulletinArticles(articles, [JAZIRAH])
    .map(({ id }) => id)
    .join(" ");
}

describe("selectBulletinArticles", () => {
  it("leads with six followed articles, and fills ten with the latest news", () => {
    const articles = [
      ...buildArticles("n", 9, 1),
      ...buildArticles("f", 9, 20, { stateCode: "GZ" }),
    ];

    expect(selectIds(articles)).toBe("f0 f1 f2 f3 f4 f5 n0 n1 n2 n3");
  });

  it("does not lead with a followed article that is over a week older than the news", () => {
    const old = buildArticle("f", 200, { stateCode: "GZ" });

    expect(selectIds([old, buildArticle("n", 1)])).toBe("n f");
  });

  it("leaves out the columns of writers who are not followed", () => {
    const column = buildArticle("c", 1, { section: "opinion" });

    expect(selectIds([column, buildArticle("n", 2)])).toBe("n");
  });
});

describe("composeBulletin", () => {
  it("writes the name, time, breaking item, headlines and dollar rate", () => {
    const text = composeBulletin({
      articles: [
        buildArticle("أ", 1, { excerpt: "قال د. علي إن الجسر فُتح. ثم صمت." }),
        buildArticle("ب", 30),
      ],
      breakingItem: { title: "عادت الكهرباء", createdAt: "2027-01-10T11:00Z" },
      dollarRate: { buy: "1980", sell: "2000", updatedAt: "2027-01-09T08:00Z" },
      now: NOW,
    });

    expect(text.split("\n")).toEqual([
      "نشرة المقرن",
      "الأخبار حتى الأحد 10 يناير 2027، 1:08 م",
      "",
      "عاجل (الأحد 10 يناير 2027، 1:00 م): عادت الكهرباء",
      "",
      "1. عنوان أ",
      "قال د. علي إن الجسر فُتح.",
      "",
      "2. عنوان ب (9 يناير 2027)",
      "",
      "الدولار (السبت 9 يناير 2027، 10:00 ص): شراء 1,980 جنيه، بيع 2,000 جنيه",
    ]);
  });

  it("dates old news by its own day", () => {
    const text = composeBulletin({
      articles: [buildArticle("أ", 72)],
      now: NOW,
    });

    expect(text).toBe(
      "نشرة المقرن\nالأخبار حتى الخميس 7 يناير 2027، 2:08 م\n\n1. عنوان أ",
    );
  });

  it("drops the last headlines, not the rate, to stay within 3,000 characters", () => {
    const longText = "كلمة ".repeat(2000);
    const text = composeBulletin({
      articles: buildArticles("n", 10, 1, {
        title: longText,
        excerpt: longText,
      }),
      breakingItem: { title: longText, createdAt: "2027-01-10T11:00Z" },
      dollarRate: { buy: "1", sell: "2", updatedAt: "2027-01-09T08:00Z" },
      now: NOW,
    });

    expect(text.length).toBeLessThanOrEqual(3000);
    expect(text).toMatch(/…\n\nالدولار .*$/);
  });
});
