import { expect, type Page } from "@playwright/test";

import { expectText, tap, test } from "./support/app-test";
import {
  dragMap,
  findCenter,
  getLabel,
  getMap,
  openMap,
  pinchOpen,
  tapLabel,
} from "./support/map-actions";

/** Pairs of region codes whose rendered label text overlaps. */
async function findOverlappingLabels(page: Page): Promise<string[]> {
  await findCenter(
    getMap(page)
      .getByTestId(/^map-label/)
      .first(),
  );
  return getMap(page)
    .getByTestId(/^map-label/)
    .evaluateAll((labels) => {
      const LINE_HEIGHT = 13;
      const boxes = labels.map((label) => {
        const range = document.createRange();
        range.selectNodeContents(label);
        const { left, right, top } = range.getBoundingClientRect();
        return { id: label.dataset.testid!, left, right, top };
      });
      return boxes.flatMap((first) =>
        boxes
          .filter(
            (second) =>
              first.id < second.id &&
              first.left < second.right &&
              second.left < first.right &&
              Math.abs(first.top - second.top) < LINE_HEIGHT,
          )
          .map((second) => `${first.id} ${second.id}`),
      );
    });
}

test.beforeEach(({ page }) => openMap(page));

test("opens a small state that is tapped after zooming and panning", async ({
  page,
}) => {
  await pinchOpen(page, await findCenter(getLabel(page, "KH")));
  const zoomedPosition = await findCenter(getLabel(page, "GZ"));
  await dragMap(page, { x: -70, y: -90 });
  expect((await findCenter(getLabel(page, "GZ"))).y).toBeLessThan(
    zoomedPosition.y - 60,
  );

  await tapLabel(page, "GZ");

  await expectText(page, "أخبار ولاية الجزيرة");
});

test("keeps the pinched state under the fingers", async ({ page }) => {
  const focalPoint = await findCenter(getLabel(page, "SI"));

  await pinchOpen(page, focalPoint);

  await expect(page.getByLabel("إعادة ضبط الخريطة")).toBeVisible();
  const { x, y } = await findCenter(getLabel(page, "SI"));
  expect(Math.hypot(x - focalPoint.x, y - focalPoint.y)).toBeLessThan(15);
});

test("does not treat a pan as a tap", async ({ page }) => {
  await dragMap(page, { x: 30, y: 0 });
  await tapLabel(page, "KA");

  await expectText(page, "أخبار ولاية كسلا");
  await tap(page, "button", "رجوع");
  await expect(
    page.getByRole("heading", { name: "خريطة الأخبار" }),
  ).toBeVisible();
});

test("scrolls the page on a vertical drag over the initial view", async ({
  page,
}) => {
  const { y } = await findCenter(getMap(page));

  await dragMap(page, { x: 0, y: -120 });

  expect((await findCenter(getMap(page))).y).toBeLessThan(y - 60);
});

test("does not scroll the page on a vertical drag over a zoomed map", async ({
  page,
}) => {
  await tap(page, "button", "تكبير الخريطة");
  const mapPosition = await findCenter(getMap(page));

  await dragMap(page, { x: 0, y: -120 });

  expect(await findCenter(getMap(page))).toEqual(mapPosition);
});

test("restores the initial view on reset", async ({ page }) => {
  const initialPosition = await findCenter(getLabel(page, "KH"));
  await tap(page, "button", "تكبير الخريطة");
  await dragMap(page, { x: -60, y: 40 });

  await tap(page, "button", "إعادة ضبط الخريطة");

  await expect
    .poll(() => findCenter(getLabel(page, "KH")))
    .toEqual(initialPosition);
});

for (const mode of ["السودان", "العالم"]) {
  test(`shows no overlapping labels at three zoom levels of ${mode}`, async ({
    page,
  }) => {
    await tap(page, "tab", mode);

    for (let step = 0; step < 3; step++) {
      expect(await findOverlappingLabels(page)).toEqual([]);
      await tap(page, "button", "تكبير الخريطة");
    }
  });
}
