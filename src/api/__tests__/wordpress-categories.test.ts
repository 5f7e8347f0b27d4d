import { PUBLISHER } from "../../../publisher.config";
import { mapCategories } from "../wordpress/categories";
import { findNamedRegion } from "../wordpress/term-names";

/** Maps a chain of categories, each the parent of the next, and returns the last. */
function mapLastCategory(...categories) {
  const chain = categories.map((category, index) => ({
    id: index + 1,
    parent: index,
    name: "تصنيف",
    slug: "category",
    ...category,
  }));
  return mapCategories(chain, PUBLISHER.categories).get(chain.length);
}

it.each([
  [{ name: "الإقتصاد" }, "economy"],
  [{ name: "أخبار الرياضة" }, "sports"],
  [{ name: "POLITICS" }, "politics"],
  [{ slug: "business-news" }, "economy"],
  [{ slug: "sport-ar" }, "sports"],
  [{ slug: "columns_articles" }, "opinion"],
  [{ name: "راي" }, "opinion"],
  [{ name: "الآراء" }, "opinion"],
  [{ name: "المقالات" }, "opinion"],
  [{ name: "الاعمدة" }, "opinion"],
  [{ name: "منبر الرأى" }, "opinion"],
  [{ name: "الأخبار" }, undefined],
  [{ name: "التحقيقات" }, undefined],
])("maps the category %j to %s", (category, expectedSection) => {
  expect(mapLastCategory(category).section).toBe(expectedSection);
});

it("gives a category its nearest ancestor's section", () => {
  const category = mapLastCategory({ name: "سياسة" }, { name: "اقتصاد" }, {});

  expect(category.section).toBe("economy");
});

it("keeps a category under opinion in opinion, whatever its name", () => {
  expect(mapLastCategory({ name: "رأي" }, { name: "رياضة" }).section).toBe(
    "opinion",
  );
});

it("maps a category that is its own parent", () => {
  expect(mapLastCategory({ name: "صحة", parent: 1 }).section).toBe("health");
});

it.each([
  ["الجزيرة", { kind: "state", code: "GZ" }],
  ["ولاية الجزيرة", { kind: "state", code: "GZ" }],
  ["الولاية الشمالية", { kind: "state", code: "NO" }],
  ["#النيل_الابيض", { kind: "state", code: "NW" }],
  ["جنوب السودان", { kind: "country", code: "SS" }],
  ["امريكا", { kind: "country", code: "US" }],
  ["السودان", undefined],
  ["مشروع الجزيرة", undefined],
])("reads the term «%s» as the region %j", (name, expectedRegion) => {
  expect(findNamedRegion(name)).toEqual(expectedRegion);
});
