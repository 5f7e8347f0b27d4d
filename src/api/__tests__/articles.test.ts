import { parseResponseText } from "../parse-response-text";
import { buildResourceUrl } from "../resource";
import {
  createArticleListResource,
  createArticleResource,
} from "../resources/articles";

const SPEC_EXAMPLE = {
  id: "a-88213",
  title: "افتتاح جسر جديد في ود مدني",
  section: "economy",
  publishedAt: "2025-03-02T09:14:00Z",
  isBreaking: false,
  stateCode: "GZ",
  canonicalUrl: "https://example.com/a",
};

const { parse } = createArticleListResource({});

function parseRecord(overrides) {
  const text = JSON.stringify({ items: [{ ...SPEC_EXAMPLE, ...overrides }] });
  return parse(parseResponseText(text)).items[0];
}

it.each([
  ["id", 88213, "88213"],
  ["stateCode", "sd-gz", "GZ"],
  ["publishedAt", "2025-03-02T11:14:00+02:00", "2025-03-02T09:14:00.000Z"],
  ["publishedAt", "2025-03-02T11:14:00+0200", "2025-03-02T09:14:00.000Z"],
  ["publishedAt", "2025-03-02T04:14-05", "2025-03-02T09:14:00.000Z"],
  [
    "title",
    "&laquo;الهلال&raquo; &amp; المريخ &#8211; غدًا",
    "«الهلال» & المريخ – غدًا",
  ],
  ["imageUrl", null, undefined],
  ["imageUrl", "", undefined],
  ["imageUrl", "javascript:alert(1)", undefined],
])("reads %s %p as %p", (field, value, expectedValue) => {
  expect(parseRecord({ [field]: value })[field]).toBe(expectedValue);
});

it("decodes entities once, however often the record is validated", () => {
  const record = parseRecord({ title: "الوسم &amp;lt;b&amp;gt;" });

  expect(parse({ items: [record] }).items[0].title).toBe("الوسم &lt;b&gt;");
});

it("drops and reports a record with an invalid required field", () => {
  const onInvalidRecord = jest.fn();

  const page = parse(
    { items: [{ ...SPEC_EXAMPLE, publishedAt: "أمس" }, SPEC_EXAMPLE] },
    onInvalidRecord,
  );

  expect(page.items).toHaveLength(1);
  expect(onInvalidRecord).toHaveBeenCalledWith({
    index: 0,
    fields: ["publishedAt"],
  });
});

it("rejects a list whose every record is invalid", () => {
  expect(() => parse({ items: [{}, {}] })).toThrow(
    "all 2 records in items are invalid",
  );
});

it("keeps the valid related articles beside an invalid one", () => {
  const article = createArticleResource("a").parse({
    ...SPEC_EXAMPLE,
    bodyHtml: "",
    related: [{}, SPEC_EXAMPLE],
  });

  expect(article.related).toHaveLength(1);
});

it("encodes an article id as one path segment", () => {
  expect(buildResourceUrl(createArticleResource("a/b?c#d"))).toBe(
    "/articles/a%2Fb%3Fc%23d",
  );
});

it("refuses a response over 5 MB before parsing it", () => {
  expect(() => parseResponseText(`"${"س".repeat(2_600_000)}`)).toThrow(
    "response exceeds 5000000 bytes",
  );
});
