import { isValidEmail, isValidPhone } from "../validate-contact";

it.each([
  "0912345678",
  "912345678",
  "+249 91 234 5678",
  "00249912345678",
  "+249 (0) 91 234 5678",
  "٠٩١٢٣٤٥٦٧٨",
  "+۲۴۹۹۱۲۳۴۵۶۷۸",
  "091-234-5678",
  "091\u2013234\u00A05678",
  "\u202A+249 91 234 5678\u202C",
  "249912345678+",
  "+1 (202) 555-0143",
  "+44 20 7946 0958",
  "06.12.34.56.78",
  "01012345678",
  "966512345678",
  "249912345678",
])("accepts the phone number %j", (text) => {
  expect(isValidPhone(text)).toBe(true);
});

it.each([
  "",
  "12345",
  "091234567",
  "012345678",
  "91234567",
  "09123456789",
  "24991234567",
  "-------",
  "09123x5678",
  "091+2345678",
  "++249912345678",
  "+24991234567",
  "+2499123456789",
  "+0912345678",
  "1234567890123456",
])("rejects the phone number %j", (text) => {
  expect(isValidPhone(text)).toBe(false);
});

it.each([
  "reader@example.com",
  " Reader.Name+news@mail.example.org ",
  "\u200Freader١@example.com\u200E",
])("accepts the e-mail address %j", (text) => {
  expect(isValidEmail(text)).toBe(true);
});

it.each([
  "",
  "reader",
  "reader@example",
  "reader@@example.com",
  "a reader@example.com",
  "reader@example..com",
  `${"a".repeat(250)}@example.com`,
])("rejects the e-mail address %j", (text) => {
  expect(isValidEmail(text)).toBe(false);
});
