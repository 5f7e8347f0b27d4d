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

test("pans on a vertical drag over the world's initial view", async ({
  page,
}) => {
  await tap(page, "tab", "العالم");
  const getOffset = async (): Promise<number> =>
    (await findCenter(getLabel(page, "EG"))).y -
    (await findCenter(getMap(page))).y;
  const initialOffset = await getOffset();

  await dragMap(page, { x: 0, y: 100 });

  expect(await getOffset()).toBeGreaterThan(initialOffset + 60);
});

test("keeps the control map's button clear of the tab bar at 360 by 640", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });

  const button = await findCenter(page.getByLabel("خريطة السيطرة"));

  const tab = await findCenter(page.getByRole("tab", { name: "الخريطة" }));
  expect(button.y).toBeLessThan(tab.y - 60);
});

test("shows the control map's date, warnings and legend at 320 by 568", async ({
  page,
  api,
}) => {
  api.content.controlLayer!.updatedAt = "2026-12-21T08:00:00Z";
  await page.setViewportSize({ width: 320, height: 568 });

  await tap(page, "button", "خريطة السيطرة");

  for (const text of [
    "آخر تحديث: 21 ديسمبر 2026",
    /^لم تُحدَّث هذه الخريطة/,
    "لا تتوفر بيانات",
    /قرار سفر أو نزوح/,
  ]) {
    await expect(page.getByText(text)).toBeInViewport({ ratio: 1 });
  }
});

test("keeps a southern town clear of its card at 360 by 640", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await tap(page, "button", "خريطة السيطرة");

  await tapLabel(page, "nyala");

  const button = await findCenter(page.getByLabel("أخبار جنوب دارفور"));
  const town = await findCenter(getLabel(page, "nyala"));
  expect(town.y).toBeGreaterThan(button.y + 40);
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
