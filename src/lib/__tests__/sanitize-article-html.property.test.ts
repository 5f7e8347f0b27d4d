import fc from "fast-check";
import { DomUtils, parseDocument } from "htmlparser2";

import { extractPlainText } from "../extract-plain-text";
import { sanitizeArticleHtml } from "../sanitize-article-html";

const BASE_URL = "https://news.example/2025/bridge/";
const FUZZ_OPTIONS = { seed: 20250302, numRuns: 500 };

const ALLOWED_ATTRIBUTES = {
  ...Object.fromEntries(
    "blockquote br code em figcaption figure h2 h3 h4 hr li p s strong sub sup table tr u ul"
      .split(" ")
      .map((tagName) => [tagName, []]),
  ),
  a: ["href"],
  div: ["data-embed"],
  img: ["src", "alt", "width", "height"],
  ol: ["start"],
  td: ["colspan", "rowspan"],
  th: ["colspan", "rowspan"],
};

const tagName = fc.constantFrom(
  ...Object.keys(ALLOWED_ATTRIBUTES),
  ..."a b span pre font o:p caption tbody h1 iframe video object noscript script style svg math textarea constructor".split(
    " ",
  ),
);
// prettier-ignore
const url = fc.constantFrom(
  "/a.jpg", "جسر", "#a", "//b.example/?a=1&amp;b=[c_d]", "http://b.example/a", "https://youtube.com/embed/a",
  "javascript:run()", "java\nscript:run()", "data:text/html,a", "mailto:a b@c", "tel:١٢", "https://a:b@c", "http://[",
);
const attribute = fc
  .tuple(
    fc.constantFrom(
      ..."href src data-src srcset alt style onerror class colspan width start data-embed".split(
        " ",
      ),
    ),
    fc.oneof(url, fc.constantFrom("2", "40", "video"), fc.string()),
  )
  .map(([name, value]) => ` ${name}="${value}"`);
// prettier-ignore
const text = fc.oneof(
  url,
  fc.fullUnicodeString({ maxLength: 5 }),
  fc.constantFrom(
    "نص", " ", "\n", "\n\n", "<title>", "[a http://b.example/]", "<br>", "&nbsp;", "\u200F", "&lt;", "&amp;", "&#91;", "&#0;", "<", ">", '"', "<!--", "-->", "</p>",
    "[", "]", "gallery", "[gallery]", "[caption]", "[/caption]", "[embed]", "[a_b ", "<tr><td>1<td>2", "<li>",
  ),
);
const { fragment } = fc.letrec((tie) => ({
  fragment: fc
    .array(fc.oneof({ maxDepth: 6 }, text, tie("element")), { maxLength: 4 })
    .map((nodes) => nodes.join("")),
  element: fc
    .tuple(
      tagName,
      fc.array(attribute, { maxLength: 3 }),
      tie("fragment"),
      fc.boolean(),
    )
    .map(
      ([name, attributes, content, isClosed]) =>
        `<${name}${attributes.join("")}>${content}${isClosed ? `</${name}>` : ""}`,
    ),
}));
const html = fc
  .array(fragment, { maxLength: 6 })
  .map((fragments) => fragments.join(""));

function assertForSanitizedHtml(assertion) {
  fc.assert(
    fc.property(html, (input) => {
      assertion(sanitizeArticleHtml(input, BASE_URL));
    }),
    FUZZ_OPTIONS,
  );
}

function findElements(sanitizedHtml) {
  return DomUtils.findAll(() => true, parseDocument(sanitizedHtml).children);
}

test("writes only allowed elements and attributes", () => {
  assertForSanitizedHtml((sanitizedHtml) => {
    for (const { name, attribs } of findElements(sanitizedHtml)) {
      expect(Object.keys(ALLOWED_ATTRIBUTES)).toContain(name);
      expect(ALLOWED_ATTRIBUTES[name]).toEqual(
        expect.arrayContaining(Object.keys(attribs)),
      );
    }
  });
});

test("writes only URLs with an allowed scheme", () => {
  assertForSanitizedHtml((sanitizedHtml) => {
    for (const { name, attribs } of findElements(sanitizedHtml)) {
      if (name === "a") expect(attribs.href).toMatch(/^(https?|mailto|tel):/);
      if (name === "img") expect(attribs.src).toMatch(/^https:\/\//);
    }
  });
});

test("writes one top-level element on each line", () => {
  assertForSanitizedHtml((sanitizedHtml) => {
    for (const line of sanitizedHtml.split("\n").filter(Boolean)) {
      expect(parseDocument(line).children).toHaveLength(1);
    }
  });
});

test("leaves its own output unchanged", () => {
  assertForSanitizedHtml((sanitizedHtml) => {
    expect(sanitizeArticleHtml(sanitizedHtml, BASE_URL)).toBe(sanitizedHtml);
  });
});

test("keeps every word inside content elements, in order", () => {
  const contentTagName = fc.constantFrom(
    ..."p div b a h2 ul li blockquote figure font pre".split(" "),
  );
  const tags = fc.array(fc.tuple(fc.constantFrom("", "/"), contentTagName));

  fc.assert(
    fc.property(tags, (tagList) => {
      const input = tagList
        .map(([slash, name], index) => `<${slash}${name}> w${index} `)
        .join("");

      expect(extractPlainText(input).match(/w\d+/g) ?? []).toEqual(
        tagList.map((_, index) => `w${index}`),
      );
    }),
    FUZZ_OPTIONS,
  );
});
