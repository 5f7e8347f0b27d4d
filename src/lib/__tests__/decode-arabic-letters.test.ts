import { decodeArabicLetters } from "../decode-arabic-letters";

test.each(["%D8%AC%D8%B3%D8%B1", "%d8%ac%d8%b3%d8%b1"])(
  "decodes the Arabic letters %s",
  (slug) => {
    expect(decodeArabicLetters(`https://n.example/${slug}/`)).toBe(
      "https://n.example/جسر/",
    );
  },
);

test.each([
  ["a space and reserved characters", "%20%2F%3F%23%25"],
  ["Arabic punctuation", "%D8%9F%D8%8C"],
  ["direction marks", "%D8%9C%E2%80%8F"],
  ["Arabic-Indic digits", "%D9%A1"],
  ["a truncated sequence", "%D8"],
  ["a doubly encoded letter", "%25D8%25AC"],
])("keeps %s encoded", (_description, path) => {
  const url = `https://n.example/${path}`;

  expect(decodeArabicLetters(url)).toBe(url);
});
