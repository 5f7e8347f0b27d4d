import { getWriterIdentity, isColumnByWriter } from "../writer-identity";

const AHMED = { id: "w-1", name: "أحمد عبد الله" };

describe("isColumnByWriter", () => {
  it.each([
    ["without hamza", "احمد عبد الله"],
    ["with other spacing", " أحمد  عبدالله"],
    ["with diacritics and an invisible mark", "\u200Fأَحمد عبد الله"],
    ["after a title", "أ.د. أحمد عبد الله"],
    ["after «بقلم»", "بقلم: الدكتور أحمد عبد الله"],
  ])("matches a name %s", (_, authorName) => {
    expect(isColumnByWriter({ authorName }, AHMED)).toBe(true);
  });

  it.each([
    ["a longer name", { authorName: "أحمد عبد الله علي" }],
    ["a namesake's id", { writerId: "w-2", authorName: AHMED.name }],
    ["an unsigned column", {}],
  ])("does not match %s", (_, column) => {
    expect(isColumnByWriter(column, AHMED)).toBe(false);
  });

  it("matches an id under another byline", () => {
    const column = { writerId: "w-1", authorName: "أبو محمد" };
    expect(isColumnByWriter(column, AHMED)).toBe(true);
  });
});

describe("getWriterIdentity", () => {
  it("gives a listed writer's id and spelling", () => {
    const column = { authorName: "احمد عبدالله" };
    expect(getWriterIdentity(column, [AHMED])).toEqual(AHMED);
  });

  it("gives a guest's byline", () => {
    expect(getWriterIdentity({ authorName: "سلمى" }, [AHMED])).toEqual({
      name: "سلمى",
    });
  });

  it("gives nothing for an unsigned column", () => {
    expect(getWriterIdentity({}, [AHMED])).toBeUndefined();
  });
});
