import { writeHtml } from "@/lib/article-html/write-html";
import { sanitizeArticleHtml } from "@/lib/sanitize-article-html";

import { readBody } from "../read-body";

const LEAD_IMAGE_URL = "https://news.example/uploads/2027/01/جسر-1024x576.jpg";

function readHtml(bodyHtml, imageUrl = LEAD_IMAGE_URL) {
  return readBody(
    { bodyHtml, canonicalUrl: "https://news.example/bridge/", imageUrl },
    "https://api.news.example",
  );
}

function repeatHtml(count, buildHtml) {
  return Array.from({ length: count }, (_, index) => buildHtml(index)).join("");
}

function listBlockTypes(body) {
  return body.blocks.map(({ type }) => type);
}

describe("the lead image", () => {
  test.each([
    "/uploads/2027/01/جسر.jpg",
    "/uploads/2027/01/%d8%ac%d8%b3%d8%b1-300x169.jpg",
    "/uploads/2027/01/جسر-scaled.jpg.webp",
    "https://i0.wp.com/news.example/uploads/2027/01/جسر.jpg?resize=640",
  ])("leaves the body when it is repeated as %s", (src) => {
    expect(listBlockTypes(readHtml(`<p>نص</p><img src="${src}">`))).toEqual([
      "text",
    ]);
  });

  test.each(["/uploads/2027/01/جسر-2.jpg", "/uploads/2026/01/جسر.jpg"])(
    "is not confused with %s",
    (src) => {
      expect(listBlockTypes(readHtml(`<img src="${src}">`))).toEqual(["image"]);
    },
  );

  test("is not confused with another image from the same script", () => {
    const body = readHtml(
      '<img src="/image.php?id=2">',
      "https://news.example/image.php?id=1",
    );

    expect(listBlockTypes(body)).toEqual(["image"]);
  });

  test("takes the caption of its copy", () => {
    const body = readHtml(
      `<figure><img src="${LEAD_IMAGE_URL}"><figcaption>الجسر</figcaption></figure>`,
    );

    expect(body).toMatchObject({ blocks: [], leadCaption: "الجسر" });
  });
});

describe("chunks", () => {
  const PARAGRAPH = `<p>${"ن".repeat(200)}</p>`;
  const TABLE = `<table><tr><th>الاسم<th>الرقم${repeatHtml(1000, (index) => `<tr><td>اسم<td>${index}`)}</table>`;
  const LIST = `<ol start="5">${"<li>بند".repeat(1000)}</ol>`;

  test("start with about one screenful", () => {
    expect(readHtml(PARAGRAPH.repeat(100)).chunks[0]).toHaveLength(3);
  });

  test("hold every segment once, in order", () => {
    const { chunks } = readHtml(repeatHtml(300, (index) => `<p>${index}</p>`));

    expect(chunks.flat().map(({ text }) => Number(text))).toEqual([
      ...Array(300).keys(),
    ]);
  });

  test.each([
    ["table", TABLE],
    ["list", LIST],
    ["list in one item", `<ul><li>باب${LIST}</ul>`],
    [
      "list of short lists",
      `<ul>${`<li>باب<ul>${"<li>بند".repeat(19)}</ul>`.repeat(50)}</ul>`,
    ],
    ["list in one cell", `<table><tr><td>باب<td>${LIST}</table>`],
    ["quoted list", `<blockquote>${LIST}</blockquote>`],
    ["quote", `<blockquote>${"<p>سطر</p>".repeat(1000)}</blockquote>`],
  ])("hold at most 80 rows of a 1,000-row %s", (_name, html) => {
    const rowCounts = readHtml(html).chunks.map(
      (segments) => segments.flatMap(({ text }) => text.split(/\n+/)).length,
    );

    expect(Math.max(...rowCounts)).toBeLessThanOrEqual(80);
  });

  test("repeat a table's header in each part", () => {
    expect(readHtml(TABLE).segments[1].text).toMatch(
      /^الاسم \| الرقم\nاسم \| 20\n/,
    );
  });

  test("continue a list's numbering", () => {
    expect(readHtml(LIST).segments[1].text).toMatch(/^25\. بند\n/);
  });

  test("number the item after a split one in sequence", () => {
    const { segments } = readHtml(
      `<ol><li>أ<ul>${"<li>بند".repeat(25)}</ul><li>ب</ol>`,
    );

    expect(segments.at(-1).text).toBe(`${"• بند\n".repeat(5)}2. ب`);
  });

  test("keep the rows of a row span together", () => {
    const { segments } = readHtml(
      `<table><tr><td rowspan="30">أ<td>1${"<tr><td>1".repeat(29)}<tr><td>ب<td>2</table>`,
    );

    expect(segments.at(-1).text).toBe("ب | 2");
  });
});

test("the segments draw what sanitizeArticleHtml returns", () => {
  const html =
    '<h1>أ</h1>ب <a href="/c">ج</a><script>run()</script>[caption caption="د"]<img src="/d.jpg">[/caption]<ol><li>هـ</ol>[vc_video link="https://youtu.be/a1"]';

  const { segments } = readHtml(html);

  expect(segments.map(({ blocks }) => writeHtml(blocks)).join("\n")).toBe(
    sanitizeArticleHtml(html, "https://news.example/bridge/"),
  );
});
