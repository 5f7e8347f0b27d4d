import { parseQuery } from "../parse-query";

it.each([
  ["white space", " \n ", "empty"],
  ["invisible marks", "\u200F\u200B", "empty"],
  ["one letter", "س", "tooShort"],
  ["one letter with a diacritic and tatweel", "سَــ", "tooShort"],
  ["two letters", "سد", "valid"],
  ["200 characters", "س".repeat(200), "valid"],
  ["201 characters", "س".repeat(201), "tooLong"],
])("classifies %s", (_, text, expectedStatus) => {
  expect(parseQuery(text).status).toBe(expectedStatus);
});

it("removes the marks and extra white space of pasted text", () => {
  expect(parseQuery("\u200F ود\u00A0\n مدني ").query).toBe("ود مدني");
});

it("removes half of an emoji and keeps a whole one", () => {
  expect(parseQuery("كرة 🏆\uD83C").query).toBe("كرة 🏆");
});

it.each([
  ["«السمسم»، القضارف؟", "السمسم القضارف"],
  ["الخرطوم: عودة الكهرباء...", "الخرطوم عودة الكهرباء"],
  ["نمو 3.5 و١,٠٠٠", "نمو 3.5 و١,٠٠٠"],
])("removes only the sentence punctuation of %s", (text, expectedQuery) => {
  expect(parseQuery(text).query).toBe(expectedQuery);
});
