import { extractFirstParagraph, extractPlainText } from "../extract-plain-text";

// prettier-ignore
test.each([
  ["separates paragraphs with a blank line", "<h2>أ</h2><p>ب <b>ج</b></p><blockquote>د</blockquote>", "أ\n\nب ج\n\nد"],
  ["keeps a line break", "أ<br>ب", "أ\nب"],
  ["decodes entities once", "&laquo;أ&raquo; &amp;lt;", "«أ» &lt;"],
  ["marks list items", '<ul><li>أ</li></ul><ol start="2"><li>ب</li><li>ج</li></ol>', "• أ\n\n2. ب\n3. ج"],
  ["writes a table row on one line", "<table><tr><td>أ<td>1<tr><td>ب<td>2</table>", "أ | 1\nب | 2"],
  ["omits scripts, styles and shortcodes", '<script>run()</script><style>p{}</style>[gallery ids="1"][vc_row]أ[/vc_row]', "أ"],
  ["omits media and keeps its caption", '[caption id="a"]<img src="/a.jpg" alt="ب">أ[/caption]<iframe src="https://a.example"></iframe>', "أ"],
  ["returns nothing for a body that is too large", "a".repeat(1_000_001), ""],
  ["returns nothing for a body that is too deep", `${"<div>".repeat(101)}أ`, ""],
])("%s", (_title, html, expectedText) => {
  expect(extractPlainText(html)).toBe(expectedText);
});

// prettier-ignore
test.each([
  ["bare text", "أ\nب\n\nج", "أ ب"],
  ["a body that opens with a caption and a heading", '<p class="wp-caption-text">أ</p><h2>ب</h2><p>ج</p>', "ج"],
  ["a body that opens with a shortcode", '<p>[gallery ids="1"]</p><p>أ</p>', "أ"],
  ["a body without text", '<img src="https://a.example/a.jpg">', ""],
])("extracts the first paragraph of %s", (_title, html, expectedText) => {
  expect(extractFirstParagraph(html)).toBe(expectedText);
});
