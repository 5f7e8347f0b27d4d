import { buildBban, buildIban } from "../build-bban";

const PLAIN_FORMAT = {
  bankCode: "91",
  nameAr: "بنك",
  bbanLength: 12,
  accountLength: 10,
  branchLength: 0,
};
const BRANCH_FORMAT = {
  ...PLAIN_FORMAT,
  bankCode: "29",
  bbanLength: 14,
  accountLength: 9,
  branchLength: 3,
};
const FIXED_BRANCH_FORMAT = {
  ...BRANCH_FORMAT,
  bankCode: "04",
  accountLength: 7,
  branchLength: 1,
  branchCode: "0",
  accountSuffix: "0001",
};

it.each([
  "1234567",
  "١٢٣٤٥٦٧",
  "۱۲۳۴۵۶۷",
  " 123-45–67 ",
  "\u200F123 4567\u200E",
])("pads the account number %j with zeros", (accountNumber) => {
  expect(buildBban({ bankFormat: PLAIN_FORMAT, accountNumber })).toEqual({
    bban: "910001234567",
  });
});

it("pads the entered branch", () => {
  expect(
    buildBban({
      bankFormat: BRANCH_FORMAT,
      accountNumber: "501234001",
      branchCode: "10",
    }),
  ).toEqual({ bban: "29010501234001" });
});

it("accepts a branch numbered zero", () => {
  expect(
    buildBban({
      bankFormat: BRANCH_FORMAT,
      accountNumber: "501234001",
      branchCode: "0",
    }),
  ).toEqual({ bban: "29000501234001" });
});

it("uses the format's own branch and suffix, not an entered branch", () => {
  expect(
    buildBban({
      bankFormat: FIXED_BRANCH_FORMAT,
      accountNumber: "1234567",
      branchCode: "9",
    }),
  ).toEqual({ bban: "04012345670001" });
});

it.each([
  ["", "empty"],
  ["- -", "empty"],
  ["0", "allZeros"],
  ["٠٠٠-0000", "allZeros"],
  ["12a", "notDigits"],
  ["12.3", "notDigits"],
  ["12/3", "notDigits"],
  ["12345678901", "tooLong"],
  ["01234567890", "tooLong"],
])("rejects the account number %j as %s", (accountNumber, kind) => {
  expect(buildBban({ bankFormat: PLAIN_FORMAT, accountNumber })).toEqual({
    error: { kind, expectedLength: 10 },
  });
});

it.each([
  [undefined, "empty"],
  ["1234", "tooLong"],
])("rejects the branch %j as %s", (branchCode, kind) => {
  expect(
    buildBban({ bankFormat: BRANCH_FORMAT, accountNumber: "1", branchCode }),
  ).toEqual({ error: { kind, expectedLength: 3 } });
});

it("rejects a result that is not bbanLength long", () => {
  const bankFormat = { ...PLAIN_FORMAT, bbanLength: 14 };

  expect(buildBban({ bankFormat, accountNumber: "1" })).toEqual({
    error: { kind: "wrongBbanLength", expectedLength: 14 },
  });
});

it("builds the SWIFT registry's example IBAN", () => {
  expect(buildIban("29010501234001")).toBe("SD2129010501234001");
});

it("pads a check number below 10", () => {
  expect(buildIban("29010501234016")).toBe("SD0429010501234016");
});

it("builds no IBAN unless the BBAN has 14 digits", () => {
  expect(buildIban("910001234567")).toBeNull();
});
