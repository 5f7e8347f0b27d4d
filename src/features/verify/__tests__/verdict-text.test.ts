import { buildVerdictMessage, parseNote } from "../verdict-text";

const REQUEST = {
  status: "verified_false",
  submission: { claimText: "أغلق الجسر", source: "رسالة من خالي" },
  serverRef: "P3HW-85ZC-6NEA",
  verdictNote: "الجسر مفتوح.",
  changedAt: Date.parse("2027-01-08T10:00:00Z"),
  checkedAt: Date.parse("2027-01-10T10:00:00Z"),
};

it("shares the verdict, the claim, the note and the verdict's date", () => {
  expect(buildVerdictMessage(REQUEST).filter(Boolean)).toEqual([
    "نتيجة التحقق: خبر غير صحيح",
    "الخبر المتداول: «أغلق الجسر»",
    "رد المحرر: الجسر مفتوح.",
    "فريق تحرير المقرن، 8 يناير 2027",
  ]);
});

it("shares no reference code that the note quotes", () => {
  const verdictNote = "طلبك P3HW-85ZC-6NEA: https://n.example/p3hw-85zc-6nea";
  expect(buildVerdictMessage({ ...REQUEST, verdictNote }).join()).not.toMatch(
    /85ZC/i,
  );
});

it.each([
  ["انظر https://n.example/a?b=1.", "https://n.example/a?b=1", "n.example"],
  ["(HTTP://www.n.example/خبر)، ثم", "HTTP://www.n.example/خبر", "n.example"],
  [
    "https://n.example@other.example/a",
    "https://n.example@other.example/a",
    "other.example",
  ],
])("finds the link in %j", (note, url, host) => {
  expect(parseNote(note).links).toEqual([{ url, host }]);
});

it("finds no link with another scheme", () => {
  expect(parseNote("tel:0912345678 mogran://article/1").links).toEqual([]);
});

it("omits a final link from the text", () => {
  expect(parseNote("غير صحيح. https://n.example/a").text).toBe("غير صحيح.");
});
