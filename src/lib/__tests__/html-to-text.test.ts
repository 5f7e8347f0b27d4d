import { convertHtmlToText } from "../html-to-text";

it.each([
  ["a WordPress excerpt", "<p>ملخص [&hellip;]</p>\n", "ملخص"],
  ["an entity", "النفط &amp; الغاز", "النفط & الغاز"],
  ["a double-encoded entity", "&amp;#8220;نفير&amp;#8221;", "“نفير”"],
  ["a tag inside a word", "و<strong>الخرطوم</strong>", "والخرطوم"],
  ["adjacent paragraphs", '<p dir="rtl">أول</p><p>ثانٍ</p>', "أول ثانٍ"],
  ["a line break", "أول<br/>ثانٍ", "أول ثانٍ"],
  ["a style sheet and a comment", "<style>p{}</style>نص<!-- x -->", "نص"],
  ["an escaped tag", "الوسم &lt;b&gt;", "الوسم <b>"],
])("converts %s", (_, html, expectedText) => {
  expect(convertHtmlToText(html)).toBe(expectedText);
});

it.each([
  "3 < 5",
  "3 < 5 و7 > 6",
  "<<عاجل>> بيان",
  "خدمة <Starlink> تعود",
  "AT&T و?a=1&copy=2",
  "قال […] ثم سكت",
])("keeps the plain text %s", (text) => {
  expect(convertHtmlToText(text)).toBe(text);
});
