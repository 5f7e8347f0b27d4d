import { COUNTRY_SHAPES } from "@/regions/country-shapes";
import { STATE_SHAPES } from "@/regions/sudan-shapes";

import { createRegionSearch } from "../news/search-regions";

const listCodes = (regions) => regions.map(({ code }) => code);
const searchStates = createRegionSearch("state", listCodes(STATE_SHAPES));
const searchCountries = createRegionSearch(
  "country",
  listCodes(COUNTRY_SHAPES),
);

it.each([
  ["أم درمان", "KH"],
  ["امدرمان", "KH"],
  ["\u200Fبورت سودان ", "RS"],
  ["مدنى", "GZ"],
  ["ولاية الجزيره", "GZ"],
  ["ولاية الشمالية", "NO"],
  ["الولاية الشمالية", "NO"],
])("finds only the state of %j", (query, expectedCode) => {
  expect(listCodes(searchStates(query))).toEqual([expectedCode]);
});

it.each([
  ["أمريكا", "US"],
  ["إنجلترا", "GB"],
  ["يوغندا", "UG"],
  ["ارتريا", "ER"],
  ["الامارات", "AE"],
  ["نيروبي", "KE"],
])("finds the country called %s first", (query, expectedCode) => {
  expect(searchCountries(query)[0].code).toBe(expectedCode);
});

it("lists a state's own name before another state's town", () => {
  expect(searchStates("الأبيض")).toEqual([
    { code: "NW" },
    { code: "KN", matchedName: "الأبيض" },
  ]);
});

it("lists every region for an empty query", () => {
  expect(searchStates(" ")).toHaveLength(18);
});
