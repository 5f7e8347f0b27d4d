import { FITTED_ZOOM, panImage, scaleImage } from "../zoom";

// The fitted image is 400 by 200.
const BOUNDS = { viewport: { width: 400, height: 800 }, aspectRatio: 2 };
const CENTER = { x: 200, y: 400 };

test("keeps the point under the fingers in place", () => {
  expect(scaleImage(FITTED_ZOOM, 2, { x: 300, y: 400 }, BOUNDS)).toEqual({
    scale: 2,
    x: -100,
    y: 0,
  });
});

test.each([
  [0.2, 1],
  [20, 5],
])("limits a scale of %d to %d", (factor, expectedScale) => {
  expect(scaleImage(FITTED_ZOOM, factor, CENTER, BOUNDS).scale).toBe(
    expectedScale,
  );
});

test("stops a pan at the image's edge, and centres the axis that fits", () => {
  expect(
    panImage({ scale: 2, x: 0, y: 0 }, { x: 900, y: 900 }, BOUNDS),
  ).toEqual({ scale: 2, x: 200, y: 0 });
});
