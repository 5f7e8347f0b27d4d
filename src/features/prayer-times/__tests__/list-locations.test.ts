import { searchGroup } from "../list-locations";

it.each([
  ["sudan", "امدرمان", ["أم درمان"]],
  ["abroad", "ابو ظبي", ["أبوظبي"]],
  ["abroad", "الرياض، السعوديه", ["الرياض"]],
  ["abroad", "أمريكا", ["نيويورك", "واشنطن"]],
  ["abroad", "يوغندا", ["كمبالا"]],
])("searches the group %s for %j", (group, query, expectedNames) => {
  expect(searchGroup(group, query).map(({ nameAr }) => nameAr)).toEqual(
    expectedNames,
  );
});
