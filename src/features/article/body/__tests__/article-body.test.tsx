import { act, screen, within } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Image } from "react-native";

import {
  scrollTo,
  tap,
  tapLabel,
} from "../../../../../tests/support/reader-actions";
import { setUpApp } from "../../../../../tests/support/render-app";

const CANONICAL_URL = "https://news.example/2027/bridge";
const IMAGE_URL = "https://news.example/a.webp";
const IMAGE_HTML = '<img src="/a.webp" alt="جسر" width="800" height="400">';

async function openBody(bodyHtml, settings = {}) {
  const app = await setUpApp({ storedRecords: { settings } });
  Object.assign(
    app.api.content.articles.find(({ id }) => id === "a-1001"),
    { bodyHtml, canonicalUrl: CANONICAL_URL },
  );
  await app.launchScreen("Article", { articleId: "a-1001" });
}

function queryBodyImage() {
  return screen.root.findAll((node) => node.props.source === IMAGE_URL)[0];
}

describe("text", () => {
  test("uses the theme's colour instead of the publisher's", async () => {
    await openBody('<p style="color:#000">نص الخبر</p>', { theme: "dark" });

    expect(await screen.findByText("نص الخبر")).toHaveStyle({
      color: "#F7F5F0",
    });
  });

  test("follows the reader's text size", async () => {
    await openBody("<p>نص الخبر</p>", { textScale: 1.5 });

    expect(await screen.findByText("نص الخبر")).toHaveStyle({ fontSize: 29 });
  });

  test("sets bold text in the bold font", async () => {
    await openBody("<p>نص <b>مهم</b></p>");

    expect(await screen.findByText("مهم")).toHaveStyle({
      fontFamily: "NotoNaskhArabic-Bold",
    });
  });

  test("marks each line that starts with a Latin word as right-to-left", async () => {
    await openBody("<p><b>GPS</b> للشاحنات<br>SMS للركاب</p>");

    expect(
      await screen.findByText("\u200FGPS للشاحنات \u200FSMS للركاب"),
    ).toHaveStyle({ writingDirection: "rtl" });
  });

  test("keeps an English paragraph left-to-right", async () => {
    await openBody("<p>The bridge is open.</p>");

    expect(await screen.findByText("The bridge is open.")).toHaveStyle({
      writingDirection: "ltr",
    });
  });

  test("raises the digits of a superscript", async () => {
    await openBody("<p>900 م<sup>2</sup></p>");

    expect(await screen.findByText("900 م²")).toBeOnTheScreen();
  });

  test("exposes a heading to screen readers", async () => {
    await openBody("<h2>ما الجديد؟</h2>");

    expect(
      await screen.findByRole("heading", { name: "ما الجديد؟" }),
    ).toBeOnTheScreen();
  });

  test("numbers an ordered list from its start", async () => {
    await openBody('<ol start="7"><li>أولًا</li><li>ثانيًا</li></ol>');

    expect(await screen.findByText("\u200F8.")).toBeOnTheScreen();
  });

  test.each([
    ["an unformatted paragraph", "<p>نص الخبر</p>"],
    ["a list item", "<ul><li>نص الخبر</li></ul>"],
  ])("lets the reader select %s", async (_description, bodyHtml) => {
    await openBody(bodyHtml);

    expect(await screen.findByText("نص الخبر")).toHaveProp("selectable", true);
  });

  test("marks an unformatted line that starts with a Latin word", async () => {
    await openBody("<p>للشاحنات<br>SMS للركاب</p>");

    expect(
      await screen.findByText("للشاحنات \u200FSMS للركاب"),
    ).toBeOnTheScreen();
  });

  test("shows a long body to its end as the reader scrolls", async () => {
    await openBody(`${`<p>${"نص ".repeat(200)}</p>`.repeat(12)}<p>النهاية</p>`);
    await screen.findByText(/قراءة في/);

    for (const offset of [500, 3000, 6000]) {
      await scrollTo("article-scroll", offset);
    }

    expect(screen.getByText("النهاية")).toBeOnTheScreen();
  });

  test("mounts only the first rows of a 1,000-row table", async () => {
    await openBody(`<table>${"<tr><td>صف<td>1".repeat(1000)}</table>`);

    expect(await screen.findAllByText("صف")).toHaveLength(20);
  });

  test("numbers an item once when its nested list is split", async () => {
    await openBody(`<ol><li>باب<ul>${"<li>بند".repeat(21)}</ul></ol>`);

    await screen.findAllByText("بند");

    expect(screen.getAllByText("\u200F1.")).toHaveLength(1);
  });

  test("scales a table with the reader's text size", async () => {
    await openBody("<table><tr><td>السمسم<td>900</table>", { textScale: 1.5 });

    expect(await screen.findByText("السمسم")).toHaveStyle({ fontSize: 24 });
  });

  test("puts a table in a horizontal scroll view", async () => {
    await openBody("<table><tr><td>السمسم</td><td>900</td></tr></table>");
    await screen.findByText("السمسم");

    const scrollView = screen.UNSAFE_getAllByProps({ horizontal: true }).at(-1);
    expect(within(scrollView).getByText("900")).toBeOnTheScreen();
  });
});

describe("links", () => {
  test("opens a relative link on the publisher's website", async () => {
    await openBody('<p>انظر <a href="/schedule">جدول العبور</a></p>');

    await tap("link", "جدول العبور");

    expect(openURL).toHaveBeenCalledWith("https://news.example/schedule");
  });

  test("opens a video-only body from its card", async () => {
    await openBody('<iframe src="http://youtube.com/embed/a1"></iframe>');

    await tapLabel("شاهد الفيديو، youtube.com");

    expect(openURL).toHaveBeenCalledWith("https://www.youtube.com/watch?v=a1");
  });
});

describe("images", () => {
  const FIGURE_HTML = `<figure>${IMAGE_HTML}<figcaption>تعليق</figcaption></figure>`;

  test("loads an image without a separate request for its size", async () => {
    const getSize = jest.spyOn(Image, "getSize");
    await openBody(FIGURE_HTML);
    await screen.findByText("تعليق");

    expect(queryBodyImage()).toBeDefined();
    expect(getSize).not.toHaveBeenCalled();
  });

  test("takes the aspect ratio of the loaded image", async () => {
    await openBody(FIGURE_HTML);
    await screen.findByText("تعليق");

    act(() =>
      queryBodyImage().props.onLoad({ source: { width: 300, height: 400 } }),
    );

    expect(screen.getByLabelText("تكبير الصورة، جسر")).toHaveStyle({
      aspectRatio: 0.75,
    });
  });

  test("limits a small image's width outside the view with its aspect ratio", async () => {
    await openBody('<img src="/a.webp" width="150" height="150">');

    const frame = await screen.findByTestId("body-image-frame");

    expect(frame).toHaveStyle({ maxWidth: 150 });
    expect(frame).not.toHaveStyle({ aspectRatio: 1 });
  });

  test("loads an image only after a tap under data saver", async () => {
    await openBody(FIGURE_HTML, { isDataSaverEnabled: true });
    await screen.findByText("تعليق");
    expect(queryBodyImage()).toBeUndefined();

    await tapLabel("تحميل الصورة، جسر");

    expect(queryBodyImage()).toBeDefined();
  });

  test("retries a failed image on a tap", async () => {
    await openBody(FIGURE_HTML);
    await screen.findByText("تعليق");
    act(() => queryBodyImage().props.onError());

    await tapLabel(/^تعذّر تحميل الصورة/);

    expect(queryBodyImage()).toBeDefined();
  });
});

test.each([
  ["too large", "a".repeat(1_000_001), /^نص الخبر أكبر/],
  ["too deep", `${"<div>".repeat(101)}نص`, /^تنسيق الخبر أعقد/],
  ["empty", "<p>&nbsp;</p><script>run()</script>", "لا يوجد نص لهذا الخبر"],
])(
  "offers the website for a body that is %s",
  async (_description, bodyHtml, expectedMessage) => {
    await openBody(bodyHtml);
    await screen.findByText(expectedMessage);

    await tapLabel("افتح الخبر في الموقع");

    expect(openURL).toHaveBeenCalledWith(CANONICAL_URL);
  },
);
