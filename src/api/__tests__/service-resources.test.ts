import { BANK_FORMATS } from "../../../dev/fixtures/bank-formats";
import { createMatches } from "../../../dev/fixtures/create-matches";
import { createRates } from "../../../dev/fixtures/create-rates";
import { createWeather } from "../../../dev/fixtures/create-weather";
import { bankFormatsResource } from "../resources/bank-formats";
import { matchesResource } from "../resources/matches";
import { ratesResource } from "../resources/rates";
import { weatherResource } from "../resources/weather";

const CONTEXT = { baseUrl: "https://example.com/api" };
const NOW = Date.parse("2027-01-10T12:08:00Z");
const [DOLLAR_RATE] = createRates(NOW);
const [LIVE_MATCH] = createMatches(NOW);

it.each([
  { resource: ratesResource, items: createRates(NOW) },
  { resource: weatherResource, items: createWeather(NOW) },
  { resource: matchesResource, items: createMatches(NOW) },
  { resource: bankFormatsResource, items: BANK_FORMATS },
])("$resource.path accepts its own cached result", ({ resource, items }) => {
  const value = resource.decode(
    { items, marketLabelAr: "السوق الموازي" },
    CONTEXT,
  );

  expect(
    resource.storedSchema.parse(JSON.parse(JSON.stringify(value))),
  ).toEqual(value);
});

it("keeps every digit of a rate that arrives as a string", () => {
  const sell = "2000.370000000000000001";

  const { items } = ratesResource.decode(
    { items: [{ ...DOLLAR_RATE, sell }] },
    CONTEXT,
  );

  expect(items[0].sell).toBe(sell);
});

it("converts a currency code to upper case", () => {
  const { items } = ratesResource.decode(
    {
      items: [{ ...DOLLAR_RATE, code: "usd" }],
    },
    CONTEXT,
  );

  expect(items[0].code).toBe("USD");
});

it.each([0, "0.00", -1, "", "1,980", null])("drops a rate of %j", (buy) => {
  const { items } = ratesResource.decode(
    {
      items: [DOLLAR_RATE, { ...DOLLAR_RATE, code: "SAR", buy }],
    },
    CONTEXT,
  );

  expect(items.map((rate) => rate.code)).toEqual(["USD"]);
});

it.each([null, ""])("reads a score of %j as absent, not 0", (homeScore) => {
  const { items } = matchesResource.decode(
    {
      items: [{ ...LIVE_MATCH, homeScore }],
    },
    CONTEXT,
  );

  expect(items[0].homeScore).toBeUndefined();
});
