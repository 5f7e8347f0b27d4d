import { normalizeArabic } from "../normalize-arabic";

it.each([
  ["alef forms", "الإقتصاد أآٱ", "الاقتصاد ااا"],
  ["taa marbuta", "مدرسة", "مدرسه"],
  ["alef maqsura", "مستشفى", "مستشفي"],
  ["diacritics", "السُّودَانُ", "السودان"],
  ["tatweel", "الخـــرطوم", "الخرطوم"],
  ["presentation forms", "\uFEFB\uFEB3\uFEE0", "لاسل"],
  ["invisible marks", "\u200Fكس\u200Cلا\u202C", "كسلا"],
  ["digit scripts", "٢٠۲۷", "2027"],
  ["Latin case", "UNICEF", "unicef"],
])("normalizes %s", (_, text, expectedText) => {
  expect(normalizeArabic(text)).toBe(expectedText);
});
