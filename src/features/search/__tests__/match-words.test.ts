import fc from "fast-check";

import {
  extractSnippet,
  listSingleWordQueries,
  splitAtMatches,
} from "../match-words";

function listMatches(text, query) {
  return splitAtMatches(text, query)
    .filter(({ isMatch }) => isMatch)
    .map((segment) => segment.text);
}

describe("splitAtMatches", () => {
  it.each([
    ["another alef form", "نمو الإقتصاد", "الاقتصاد", ["الإقتصاد"]],
    ["taa marbuta", "مدرسة جديدة", "مدرسه", ["مدرسة"]],
    ["diacritics and tatweel", "عاد المُعَلِّـــم", "المعلم", ["المُعَلِّـــم"]],
    ["presentation forms", "اتفاق ﺳﻼﻡ", "سلام", ["ﺳﻼﻡ"]],
    ["an invisible mark", "في الخر\u200Cطوم", "الخرطوم", ["الخر\u200Cطوم"]],
    ["another digit script", "عام ٢٠٢٧", "2027", ["٢٠٢٧"]],
    ["another Latin case", "خدمة Starlink", "STARLINK", ["Starlink"]],
    ["the whole of a longer word", "وبالخرطوم مطر", "خرطوم", ["وبالخرطوم"]],
    ["a word without its punctuation", "«الهلال»، يفوز", "هلال", ["الهلال"]],
    ["each word of the query", "جسر على النيل", "نيل جسر", ["جسر", "النيل"]],
    ["a single letter only as a word", "فيتامين د جديد", "د ملح", ["د"]],
    ["no stop word beside a keyword", "فيضان في كسلا", "في كسلا", ["كسلا"]],
    ["a name spelled like a stop word", "كلمة علي", "علي عثمان", ["علي"]],
    ["pattern syntax as text", "سعر (الذهب) اليوم", "(الذهب .*", ["الذهب"]],
  ])("matches %s", (_, text, query, expectedMatches) => {
    expect(listMatches(text, query)).toEqual(expectedMatches);
  });

  it("keeps every character of the text in order", () => {
    const textArbitrary = fc.stringOf(fc.constantFrom(..."اأبةَـ ،(a1"));
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (text, query) => {
        const parts = splitAtMatches(text, query).map((part) => part.text);
        expect(parts.join("")).toBe(text);
      }),
      { seed: 1 },
    );
  });
});

describe("extractSnippet", () => {
  it("starts four words before the first match", () => {
    expect(extractSnippet("1 2 3 4 5 6 الجسر 7", "جسر")).toBe(
      "… 3 4 5 6 الجسر 7",
    );
  });

  it("returns undefined without a match", () => {
    expect(extractSnippet("نص الخبر", "جسر")).toBeUndefined();
  });
});

describe("listSingleWordQueries", () => {
  it("omits repeated words and single letters", () => {
    expect(listSingleWordQueries("ذهب و فضة، ذهب")).toEqual(["ذهب", "فضة"]);
  });

  it("omits stop words", () => {
    expect(listSingleWordQueries("الذهب في دارفور على")).toEqual([
      "الذهب",
      "دارفور",
    ]);
  });

  it.each(["ذهب", "(ذهب)", "في ذهب", "إبل ابل"])(
    "does not offer the failed word of %s",
    (query) => {
      expect(listSingleWordQueries(query)).toEqual([]);
    },
  );
});
