import fc from "fast-check";

import { findAmountError, parseAmount } from "../parse-amount";

it.each([
  ["0", "0"],
  ["007", "7"],
  ["1,500", "1500"],
  ["١٬٥٠٠", "1500"],
  ["١،٥٠٠", "1500"],
  ["1 500", "1500"],
  ["1\u202F500", "1500"],
  ["1,500,000.25", "1500000.25"],
  ["1,500 000", "1500000"],
  ["1,5", "1.5"],
  ["١٫٥", "1.5"],
  ["۱۲.۵", "12.5"],
  ["1,5000", "1.5"],
  ["0,500", "0.5"],
  ["٠،٥٠٠", "0.5"],
  [",500", "0.5"],
  ["1234,567", "1234.567"],
  ["1 500,750", "1500.75"],
  ["1.500", "1.5"],
  ["1 500,75", "1500.75"],
  [".5", "0.5"],
  ["10.", "10"],
  ["\u200F 10 \u200E", "10"],
  ["999999999999", "999999999999"],
  ["0.00000000001", "0.00000000001"],
])("parses %j as %s", (text, expectedAmount) => {
  expect(parseAmount(text)).toBe(expectedAmount);
});

it.each([
  ["-5", "negative"],
  ["−٥", "negative"],
  ["1234567890123", "tooLong"],
  ["12345678901.23", "tooLong"],
  ["1.2.3", "malformed"],
  ["1,5,5", "malformed"],
  ["1.500,25", "malformed"],
  ["1.5,000", "malformed"],
  ["1234,567,890", "malformed"],
  ["٠٬٥٠٠", "malformed"],
  ["1e5", "malformed"],
  ["0x10", "malformed"],
  ["10$", "malformed"],
  [".", "malformed"],
])("rejects %j as %s", (text, expectedError) => {
  expect(parseAmount(text)).toBeNull();
  expect(findAmountError(text)).toBe(expectedError);
});

it("treats blank text as no amount and no error", () => {
  expect(parseAmount(" \u200F")).toBeNull();
  expect(findAmountError(" \u200F")).toBeNull();
});

describe("for any amount", () => {
  const options = { seed: 20270110 };
  const integers = fc.integer({ min: 0, max: 9_999_999_999 }).map(String);
  const fractions = fc.stringMatching(/^\d?[1-9]$/);

  it("ignores thousands grouping", () => {
    const separators = fc.constantFrom(",", "٬", " ", "\u00A0");
    fc.assert(
      fc.property(integers, separators, (integer, separator) => {
        const text = integer.replace(/\B(?=(\d{3})+$)/g, separator);
        expect(parseAmount(text)).toBe(integer);
      }),
      options,
    );
  });

  it("reads every decimal separator alike", () => {
    const separators = fc.constantFrom(".", "٫", ",");
    fc.assert(
      fc.property(
        integers,
        separators,
        fractions,
        (integer, separator, fraction) => {
          expect(parseAmount(integer + separator + fraction)).toBe(
            `${integer}.${fraction}`,
          );
        },
      ),
      options,
    );
  });

  it("reads every digit script alike, with or without direction marks", () => {
    const scripts = fc.constantFrom("٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹");
    const marks = fc.constantFrom("", "\u200E", "\u200F", "\u061C", "\u2066");
    fc.assert(
      fc.property(integers, scripts, marks, (integer, digits, mark) => {
        const text = integer.replace(/\d/g, (digit) => mark + digits[digit]);
        expect(parseAmount(text)).toBe(integer);
      }),
      options,
    );
  });

  it("rejects more than 12 digits, wherever the separator is", () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^\d{13,20}$/),
        fc.nat(13),
        (digits, index) => {
          expect(
            parseAmount(`${digits.slice(0, index)}.${digits.slice(index)}`),
          ).toBeNull();
        },
      ),
      options,
    );
  });

  it("returns a plain decimal or null for any text", () => {
    const texts = fc.stringOf(fc.constantFrom(..."019٥.,٫٬ -e\u200F"));
    fc.assert(
      fc.property(texts, (text) => {
        expect(String(parseAmount(text))).toMatch(/^(null|\d+(\.\d+)?)$/);
      }),
      options,
    );
  });
});
