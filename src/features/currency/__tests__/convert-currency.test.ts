import { convertCurrency } from "../convert-currency";
import { SUDANESE_POUND } from "../currency-pair";
import { describeMagnitude } from "../describe-conversion";

it.each([
  ["10", "2000", "1", "20000.00"],
  ["999999999999", "2000.37", "1", "2000369999997999.63"],
  ["100", "2000", "528", "378.79"],
  ["0", "2000", "1", "0.00"],
  ["1.005", "1", "1", "1.01"],
  ["1", "1", "8", "0.13"],
  ["1", "1", "200.000000000000000000000001", "0.00"],
])(
  "converts %s at sell %s and buy %s to %s",
  (amount, sellRate, buyRate, expectedResult) => {
    expect(convertCurrency({ amount, sellRate, buyRate })).toBe(expectedResult);
  },
);

it.each([
  ["533.00", null],
  ["1000.00", "ألف جنيه"],
  ["2000.00", "ألفا جنيه"],
  ["2001.00", "نحو ألفي جنيه"],
  ["1999999.00", "نحو مليوني جنيه"],
  ["3000.00", "3 آلاف جنيه"],
  ["20000.00", "20 ألف جنيه"],
  ["999999.00", "نحو مليون جنيه"],
  ["1234567.00", "نحو 1.23 مليون جنيه"],
  ["5000000000.00", "5 مليارات جنيه"],
  ["2000369999997999.63", "نحو 2,000 تريليون جنيه"],
])("describes the magnitude of %s as %s", (amount, expectedWords) => {
  expect(describeMagnitude(amount, SUDANESE_POUND)).toBe(expectedWords);
});
