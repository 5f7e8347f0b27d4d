import { HtmlLimitError } from "../article-html/parse-html";
import { sanitizeArticleHtml } from "../sanitize-article-html";

const BASE_URL = "https://news.example/2025/bridge/";

function sanitizeHtml(html) {
  return sanitizeArticleHtml(html, BASE_URL);
}

function buildEmbedHtml(kind, href) {
  return `<div data-embed="${kind}"><a href="${href}">${href}</a></div>`;
}

function expectSanitizedHtml(_title, html, expectedHtml) {
  expect(sanitizeHtml(html)).toBe(expectedHtml);
}

// prettier-ignore
describe("text", () => {
  test.each([
    ["keeps paragraphs, one on each line", "<p>أ</p> <p>ب</p>", "<p>أ</p>\n<p>ب</p>"],
    ["wraps bare text and keeps a single line break", "أ<br>ب", "<p>أ<br>ب</p>"],
    ["starts a paragraph at two line breaks", "أ<br> <br/>ب", "<p>أ</p>\n<p>ب</p>"],
    ["starts a paragraph at a blank line in bare text", "أ\r\n\r\nب", "<p>أ</p>\n<p>ب</p>"],
    ["keeps the lines of a poem in bare text", "أ\nب\r\nج", "<p>أ<br>ب<br>ج</p>"],
    ["keeps a newline between inline elements", "<b>أ</b>\n<b>ب</b>", "<p><strong>أ<br>ب</strong></p>"],
    ["starts a paragraph at a blank line inside a div", "<div>\nأ\n \nب\n</div>", "<p>أ</p>\n<p>ب</p>"],
    ["counts a br element and the newline beside it as one break", "أ<br>\nب\n<br>ج", "<p>أ<br>ب<br>ج</p>"],
    ["collapses source whitespace", "<p> أ \n\n ب </p>", "<p>أ ب</p>"],
    ["keeps the lines of preformatted text", "<pre>أ\nب</pre>", "<p>أ<br>ب</p>"],
    ["drops empty paragraphs", "<p></p><p>&nbsp;</p><p><b><br></b></p><p>\u200F</p>", ""],
    ["keeps escaped markup as text", "&lt;b&gt; &amp;lt; &laquo;", "<p>&lt;b&gt; &amp;lt; «</p>"],
    ["normalises inline elements", "<b>أ</b><i>ب</i><del>ج</del>", "<p><strong>أ</strong><em>ب</em><s>ج</s></p>"],
    ["keeps a word whole across a span", "ال<span>سودان</span>", "<p>السودان</p>"],
    ["ranks headings below the article title", "<h1>أ</h1><h3>ب</h3><h6>ج</h6>", "<h2>أ</h2>\n<h3>ب</h3>\n<h4>ج</h4>"],
    ["keeps a quote", "<blockquote>أ<p>ب</p></blockquote>", "<blockquote><p>أ</p><p>ب</p></blockquote>"],
    ["drops block comments", "<!-- wp:paragraph --><p>أ</p><!-- /wp:paragraph -->", "<p>أ</p>"],
    ["unwraps Word markup", '<p class="MsoNormal"><font color="red" size="7"><span style="color:#000">أ</span></font><o:p></o:p></p>', "<p>أ</p>"],
    ["ignores the bold wrapper of Google Docs", '<b style="font-weight:normal"><p>أ <span style="font-weight:700">ب</span></p></b>', "<p>أ <strong>ب</strong></p>"],
  ])("%s", expectSanitizedHtml);
});

// prettier-ignore
describe("non-content", () => {
  test.each([
    ["drops scripts and styles with their text", "<script>run()</script><style>p{}</style>أ", "<p>أ</p>"],
    ["drops event handlers and styles", '<p onclick="run()" style="color:red">أ</p>', "<p>أ</p>"],
    ["drops SVG and forms", "<svg><text>أ</text></svg><form><input>ب</form>", ""],
    ["drops advertisement blocks", '<div class="box ad-slot">أ</div><ins class="adsbygoogle">ب</ins><div id="div-gpt-ad-1">ج</div>', ""],
    ["keeps a class name that only contains the letters ad", '<div class="lead address has-ads">أ</div>', "<p>أ</p>"],
    ["keeps the article inside a wrapper that enables advertisements", '<div class="entry-content ads-enabled"><p>نص</p></div>', "<p>نص</p>"],
    ["keeps a heading whose id starts with ad", '<h2 id="ad-damazin">الدمازين</h2>', "<h2>الدمازين</h2>"],
    ["keeps a section whose id starts with ad", '<div id="ad-duwaim">الدويم</div>', "<p>الدويم</p>"],
    ["keeps paragraphs inside an advertisement's class", '<div class="post-ads"><p>نص</p></div>', "<p>نص</p>"],
    ["keeps long bare text inside an advertisement's class", `<div class="ads">${"ن".repeat(41)}</div>`, `<p>${"ن".repeat(41)}</p>`],
    ["drops an advertisement with a long script", `<div class="ads">إعلان<script>${"run();".repeat(50)}</script></div>`, ""],
    ["drops hidden elements", '<p hidden>أ</p><p style="display: none">ب</p>', ""],
  ])("%s", expectSanitizedHtml);
});

test.each(["title", "textarea", "script", "STYLE", "select", "svg", "iframe"])(
  "keeps the text after an unclosed <%s>",
  (tagName) => {
    expect(sanitizeHtml(`<p>قبل <${tagName}> بعد</p><p>بقية</p>`)).toBe(
      "<p>قبل بعد</p>\n<p>بقية</p>",
    );
  },
);

// prettier-ignore
describe("lists and tables", () => {
  test.each([
    ["keeps the start of an ordered list", '<ol start="3"><li>أ<li>ب</ol>', '<ol start="3"><li>أ</li><li>ب</li></ol>'],
    ["moves a stray nested list into the item before it", "<ul><li>أ</li><ul><li>ب</li></ul></ul>", "<ul><li>أ<ul><li>ب</li></ul></li></ul>"],
    ["flattens containers deeper than four levels", `${"<blockquote>".repeat(9)}أ`, `${"<blockquote>".repeat(4)}<p>أ</p>${"</blockquote>".repeat(4)}`],
    ["keeps cells and spans but no widths", '<table width="900"><thead><tr><th colspan="2">أ</th></tr></thead><tr><td width="400"><p>ب</p></td><td></td></tr></table>', '<table><tr><th colspan="2">أ</th></tr><tr><td>ب</td><td></td></tr></table>'],
    ["moves a table's caption below it", "<table><caption>أ</caption><tr><td>1<td>2</table>", "<figure><table><tr><td>1</td><td>2</td></tr></table><figcaption>أ</figcaption></figure>"],
    ["unwraps a table with one column", "<table><tr><td>أ</td></tr><tr><td>ب</td></tr></table>", "<p>أ</p>\n<p>ب</p>"],
  ])("%s", expectSanitizedHtml);
});

describe("links", () => {
  test.each([
    ["/about", "https://news.example/about"],
    ["../port/?a=1&amp;b=2", "https://news.example/2025/port/?a=1&amp;b=2"],
    ["//other.example/a", "https://other.example/a"],
    ["www.other.example", "https://www.other.example/"],
    ["http://other.example/", "http://other.example/"],
    ["/جسر", "https://news.example/%D8%AC%D8%B3%D8%B1"],
    [" \u200Fhttps://other.example/ ", "https://other.example/"],
    ["mailto:desk@news.example", "mailto:desk@news.example"],
    ["tel:+٢٤٩ ١٢٣", "tel:+249123"],
  ])("resolves %s", (href, expectedHref) => {
    expect(sanitizeHtml(`<a href="${href}" target="_blank">أ</a>`)).toBe(
      `<p><a href="${expectedHref}">أ</a></p>`,
    );
  });

  test.each([
    "javascript:run()",
    " JaVa&#x09;Script:run()",
    "data:text/html,a",
    "file:///a",
    "intent://a",
    "mogran://article/1",
    "https://news.example@other.example/",
    "https://",
    "",
  ])("keeps only the text of a link to %j", (href) => {
    expect(sanitizeHtml(`<a href="${href}">أ</a>`)).toBe("<p>أ</p>");
  });

  test("links a URL in a sentence without its punctuation", () => {
    expect(sanitizeHtml("انظر https://a.example/b.")).toBe(
      '<p>انظر <a href="https://a.example/b">https://a.example/b</a>.</p>',
    );
  });

  test("ends an unclosed link with its paragraph", () => {
    expect(sanitizeHtml('<a href="/a">أ<p>ب</p>')).toBe(
      '<p><a href="https://news.example/a">أ</a></p>\n<p>ب</p>',
    );
  });

  test("keeps absolute links when baseUrl is invalid", () => {
    expect(sanitizeArticleHtml('<a href="https://a.example/">أ</a>', "?")).toBe(
      '<p><a href="https://a.example/">أ</a></p>',
    );
  });
});

// prettier-ignore
describe("images", () => {
  const IMAGE = '<img src="https://news.example/a.jpg">';

  test.each([
    ["keeps the description and dimensions", `<img src="/a.jpg" alt='"جسر"' width="800" height="600" onerror="run()">`, '<img src="https://news.example/a.jpg" alt="&quot;جسر&quot;" width="800" height="600">'],
    ["upgrades http to https", '<img src="http://news.example/a.jpg">', IMAGE],
    ["prefers data-src to a placeholder", '<img src="/blank.gif" data-src="/a.jpg" width="1">', IMAGE],
    ["selects the narrowest sufficient srcset candidate", '<img src="/full.jpg" srcset="/l.jpg 1600w, /s.jpg 300w,/a.jpg 768w">', IMAGE],
    ["selects the widest candidate when none is sufficient", '<img srcset="/a.jpg 400w, /s.jpg 300w">', IMAGE],
    ["drops the noscript duplicate of a lazy image", '<img data-src="/a.jpg"><noscript><img src="/full.jpg"></noscript>', IMAGE],
    ["drops the noscript duplicate of a wrapped image", '<span><img data-src="/a.jpg"></span><noscript><img src="/a.jpg"></noscript>', IMAGE],
    ["uses noscript when the lazy image has no source", '<img src="data:image/gif;base64,R0"><noscript>Enable scripts<img src="/a.jpg"></noscript>', IMAGE],
    ["drops a tracking pixel", '<img src="/p.gif" width="1" height="1">', ""],
    ["turns an emoji image into text", 'أ <img class="emoji" alt="🙂" src="/e.svg">', "<p>أ 🙂</p>"],
    ["keeps a pasted emoji image in its sentence", '<p>أ <img width="16" alt="🔴" src="/e.png"> ب</p>', "<p>أ 🔴 ب</p>"],
    ["keeps an emoji image without a size in its sentence", '<p>أ <img alt="🇸🇩" src="/e.png"> ب</p>', "<p>أ 🇸🇩 ب</p>"],
    ["keeps a sentence whole around an icon", '<p>أ <img width="20" height="20" src="/i.png"> ب</p>', "<p>أ ب</p>"],
    ["keeps a photo that is described by an emoji", '<img src="/a.jpg" alt="🔴" width="800">', '<img src="https://news.example/a.jpg" alt="🔴" width="800">'],
    ["takes a picture's source when its img is a placeholder", '<picture><source srcset="/a.jpg 700w"><img src="data:image/gif;base64,R0"></picture>', IMAGE],
    ["reads the caption attribute of a caption shortcode", '[caption caption="جسر المدينة"]<img src="/a.jpg">[/caption]', `<figure>${IMAGE}<figcaption>جسر المدينة</figcaption></figure>`],
    ["reads a caption attribute in typographic quotes", '[caption caption=&#8221;جسر «المدينة»&#8221; width=&#8221;300&#8243;]<img src="/a.jpg">[/caption]', `<figure>${IMAGE}<figcaption>جسر «المدينة»</figcaption></figure>`],
    ["lifts an image out of its paragraph", '<p>أ<img src="/a.jpg">ب</p>', `<p>أ</p>\n${IMAGE}\n<p>ب</p>`],
    ["keeps a figure's caption", '<figure><img src="/a.jpg"><figcaption>أ</figcaption></figure>', `<figure>${IMAGE}<figcaption>أ</figcaption></figure>`],
    ["turns a caption shortcode into a figure", '[caption id=&quot;a&quot;]<a href="/a.jpg"><img src="/a.jpg"></a> أ[/caption]', `<figure>${IMAGE}<figcaption>أ</figcaption></figure>`],
  ])("%s", expectSanitizedHtml);

  test.each([2000, 1_100_000])("links a data image of %i bytes to the article, and keeps the text", (byteCount) => {
    const html = `<p>أ</p><img src="data:image/jpeg;base64,${"A".repeat(byteCount)}"><p>ب</p>`;

    expect(sanitizeHtml(html)).toBe(`<p>أ</p>\n${buildEmbedHtml("image", BASE_URL)}\n<p>ب</p>`);
  });

  test("keeps http on the API's origin only", () => {
    const html = '<img src="http://api.example:4000/a.jpg"><img src="http://api.example/b.jpg">';

    expect(sanitizeArticleHtml(html, BASE_URL, "http://api.example:4000/v1")).toBe(
      '<img src="http://api.example:4000/a.jpg">\n<img src="https://api.example/b.jpg">',
    );
  });
});

// prettier-ignore
describe("embeds and shortcodes", () => {
  test.each([
    ["links a YouTube player to its watch page", '<iframe src="http://www.youtube.com/embed/aB-1?rel=0"></iframe>', buildEmbedHtml("video", "https://www.youtube.com/watch?v=aB-1")],
    ["links a lazy Vimeo player to its page", '<iframe src="about:blank" data-src="//player.vimeo.com/video/12"></iframe>', buildEmbedHtml("video", "https://vimeo.com/12")],
    ["links a Facebook plugin to its post", '<iframe src="https://www.facebook.com/plugins/post.php?href=https%3A%2F%2Fwww.facebook.com%2Fa%2Fposts%2F1"></iframe>', buildEmbedHtml("page", "https://www.facebook.com/a/posts/1")],
    ["links a video element to its source", '<video><source src="/a.mov">Unsupported</video>', buildEmbedHtml("video", "https://news.example/a.mov")],
    ["links a player without a source to the article", "<audio></audio>", buildEmbedHtml("audio", BASE_URL)],
    ["keeps the text after a self-closed iframe", '<iframe src="/map" />أ', `${buildEmbedHtml("page", "https://news.example/map")}\n<p>أ</p>`],
    ["drops an iframe with a script URL", '<iframe src="javascript:run()" srcdoc="<p>a</p>"></iframe>', ""],
    ["drops an advertisement iframe", '<iframe src="https://ad.doubleclick.net/a"></iframe>', ""],
    ["turns a bare post URL into an embed", "<figure><div>\nhttps://x.com/a/status/1\n</div></figure>", buildEmbedHtml("page", "https://x.com/a/status/1")],
    ["reads the embed shortcode", "أ [embed]https://youtu.be/a[/embed]", `<p>أ</p>\n${buildEmbedHtml("video", "https://youtu.be/a")}`],
    ["reads the video shortcode", '[video mp4="https://news.example/a.mp4"][/video]', buildEmbedHtml("video", "https://news.example/a.mp4")],
    ["links a plugin's document shortcode", '[pdf-embedder url="https://n.example/a.pdf"]', buildEmbedHtml("document", "https://n.example/a.pdf")],
    ["links a page builder's video shortcode", '[vc_video link=&#8221;https://youtu.be/a&#8221;]', buildEmbedHtml("video", "https://youtu.be/a")],
    ["links a shortcode with a bare URL", "[youtube https://youtu.be/a]", buildEmbedHtml("video", "https://youtu.be/a")],
    ["links a shortcode with a relative URL", '[viewer url="/a.pdf"]', buildEmbedHtml("document", "https://news.example/a.pdf")],
    ["links a Facebook video that a script would load", '<div class="fb-video" data-href="https://www.facebook.com/a/videos/1/"></div>', buildEmbedHtml("video", "https://www.facebook.com/a/videos/1/")],
    ["links an Instagram post after its text", '<blockquote data-instgrm-permalink="https://instagram.com/p/a">أ</blockquote>', `<blockquote><p>أ</p></blockquote>\n${buildEmbedHtml("page", "https://instagram.com/p/a")}`],
    ["links a wrapped player once", '<div data-url="https://youtu.be/a"><iframe src="https://youtu.be/a"></iframe></div>', buildEmbedHtml("video", "https://youtu.be/a")],
    ["drops a like button for the article itself", `<div class="fb-like" data-href="${BASE_URL}"></div>`, ""],
    ["links a gallery shortcode to the article", '[gallery ids="1,2"]', buildEmbedHtml("gallery", BASE_URL)],
    ["drops a plugin's shortcodes and keeps their text", '[vc_row][box type="info"]أ[/box][/vc_row]', "<p>أ</p>"],
    ["keeps brackets that are not shortcodes", "[1] [sic] [رويترز]", "<p>[1] [sic] [رويترز]</p>"],
    ["keeps an escaped shortcode as text", "&#91;gallery]", "<p>&#91;gallery]</p>"],
  ])("%s", expectSanitizedHtml);
});

describe("limits", () => {
  test("accepts exactly 1 MB", () => {
    expect(sanitizeHtml("a".repeat(1_000_000))).toHaveLength(1_000_007);
  });

  test("counts the size in UTF-8 bytes", () => {
    expect(() => sanitizeHtml("س".repeat(500_001))).toThrow(
      new HtmlLimitError("size", "html must be at most 1000000 UTF-8 bytes"),
    );
  });

  test("accepts a depth of 100", () => {
    expect(sanitizeHtml(`${"<div>".repeat(100)}أ`)).toBe("<p>أ</p>");
  });

  test("refuses a depth of 101", () => {
    expect(() => sanitizeHtml("<div>".repeat(101))).toThrow(HtmlLimitError);
  });

  test("refuses more than 10,000 SVG elements", () => {
    expect(() => sanitizeHtml("<svg/>".repeat(10_001))).toThrow(HtmlLimitError);
  });

  test("writes a link that wraps many paragraphs once", () => {
    const html = `<a href="/${"a".repeat(4000)}">${"<p>b</p>".repeat(1000)}`;

    expect(sanitizeHtml(html).length).toBeLessThan(2 * html.length);
  });
});
