import { convertDateInput } from "../convert-date-input";

function convertDate(calendarName, dayText, month, yearText) {
  return convertDateInput({ calendarName, dayText, month, yearText });
}

it("accepts Arabic-Indic and Persian digits, spaces and direction marks", () => {
  const { dates } = convertDate("gregorian", " ١٠\u200F", 1, "۲ ۰۲۷");

  expect(dates.hijri).toEqual({ year: 1448, month: 8, day: 2 });
});

it("gives neither a result nor an error while a field is empty", () => {
  expect(convertDate("gregorian", "", 1, "2027")).toEqual({});
});

it.each([
  [
    "gregorian",
    "31",
    12,
    "1899",
    "أدخل تاريخًا من 1 يناير 1900 م إلى 31 ديسمبر 2077 م.",
  ],
  [
    "hijri",
    "16",
    2,
    "1501",
    "أدخل تاريخًا من 29 شعبان 1317 هـ إلى 15 صفر 1501 هـ.",
  ],
  ["gregorian", "29", 2, "2027", "في فبراير 2027 الأيام من 1 إلى 28 فقط."],
  ["hijri", "30", 9, "1446", "في رمضان 1446 الأيام من 1 إلى 29 فقط."],
  ["hijri", "31", 11, "1446", "في ذي القعدة 1446 الأيام من 1 إلى 29 فقط."],
  ["gregorian", "1.5", 1, "2027", "اكتب اليوم والسنة بالأرقام فقط."],
])(
  "names the limit that the %s date %s/%d/%s exceeds",
  (calendarName, dayText, month, yearText, error) => {
    expect(convertDate(calendarName, dayText, month, yearText)).toEqual({
      error,
    });
  },
);

it("reports a year of 400 digits as out of range", () => {
  expect(convertDate("hijri", "1", 1, "9".repeat(400)).error).toMatch(
    /^أدخل تاريخًا من/,
  );
});
