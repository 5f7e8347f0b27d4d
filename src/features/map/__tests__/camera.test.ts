import { convertScreenToMap, panCamera, zoomCamera } from "../canvas/camera";

const viewport = { width: 220, height: 220 };
const LIMITS = {
  viewport,
  bounds: { left: 0, top: 0, right: 100, bottom: 100 },
  minZoom: 2,
  maxZoom: 16,
};
const FITTED_CAMERA = { x: 50, y: 50, zoom: 2 };

it("keeps the focal point in position while zooming", () => {
  const focus = { x: 75, y: 25 };

  const camera = zoomCamera(FITTED_CAMERA, 4, focus, LIMITS);

  expect(convertScreenToMap({ x: 160, y: 60 }, { camera, viewport })).toEqual(
    focus,
  );
});

it("stops zooming in at maxZoom", () => {
  expect(zoomCamera(FITTED_CAMERA, 100, FITTED_CAMERA, LIMITS).zoom).toBe(16);
});

it("returns to the fitted camera when zoomed out fully", () => {
  const camera = { x: 90, y: 10, zoom: 16 };

  expect(zoomCamera(camera, 0.01, camera, LIMITS)).toEqual(FITTED_CAMERA);
});

it("stops panning at the map's edges", () => {
  const camera = { x: 50, y: 50, zoom: 4 };

  expect(panCamera(camera, { x: 9999, y: -9999 }, LIMITS)).toEqual({
    x: 25,
    y: 75,
    zoom: 4,
  });
});
