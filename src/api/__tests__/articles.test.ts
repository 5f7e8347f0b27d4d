import {
  createArticleEndpoint,
  createArticleListEndpoint,
} from "../content-api/news-endpoints";

const SPEC_EXAMPLE = {
  id: "a-88213",
  title: "افتتاح جسر جديد في ود مدني",
  section: "economy",
  publishedAt: "2025-03-02T09:14:00Z",
  isBreaking: false,
  stateCode: "GZ",
  canonicalUrl: "https://example.com/a",
};

const CONTEXT = { baseUrl: "https://example.com/api" };

const { decode, storedSchema } = createArticleListEndpoint({});

function parseRecord(overrides) {
  return decode({ items: [{ ...SPEC_EXAMPLE, ...overrides }] }, CONTEXT)
    .items[0];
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
  const record = parseRecord({ title: "الوسم &lt;b&gt;" });

  expect(storedSchema.parse({ items: [record] }).items[0].title).toBe(
    "الوسم <b>",
  );
});

it("drops and reports a record with an invalid required field", () => {
  const onInvalidRecord = jest.fn();

  const page = decode(
    { items: [{ ...SPEC_EXAMPLE, publishedAt: "أمس" }, SPEC_EXAMPLE] },
    { ...CONTEXT, onInvalidRecord },
  );

  expect(page.items).toHaveLength(1);
  expect(onInvalidRecord).toHaveBeenCalledWith({
    index: 0,
    fields: ["publishedAt"],
  });
});

it("rejects a list whose every record is invalid", () => {
  expect(() => decode({ items: [{}, {}] }, CONTEXT)).toThrow(
    "all 2 records in items are invalid",
  );
});

it("keeps the valid related articles beside an invalid one", () => {
  const article = createArticleEndpoint("a").decode(
    {
      ...SPEC_EXAMPLE,
      bodyHtml: "",
      related: [{}, SPEC_EXAMPLE],
    },
    CONTEXT,
  );

  expect(article.related).toHaveLength(1);
});

it("encodes an article id as one path segment", () => {
  expect(createArticleEndpoint("a/b?c#d").key).toBe("/articles/a%2Fb%3Fc%23d");
});
