import { projectCoordinates } from "../../src/regions/projection";
import type { LabelLayout, RegionLabel } from "../../src/regions/region-label";

/** Just under the zoom at which Sudan fits a phone 360 points wide. */
const PHONE_ZOOM = 18;

function createLabel(
  lng: number,
  lat: number,
  layout: LabelLayout,
  minZoom = PHONE_ZOOM,
): RegionLabel {
  return { ...projectCoordinates({ lat, lng }), layout, minZoom };
}

/** Khartoum's callout, and states where the computed label is late or off centre. */
export const STATE_LABELS: Record<string, Partial<RegionLabel>> = {
  KH: createLabel(32.53, 15.55, "above", 0),
  NR: createLabel(33.45, 18.45, "wrapped", 15),
  RS: createLabel(35.6, 20, "wrapped", 10),
  GZ: createLabel(33.25, 14.6, "line"),
  GD: createLabel(35.45, 14.1, "line", 15),
  NW: createLabel(32.2, 13.3, "wrapped"),
  SI: createLabel(34.15, 12.95, "line", 15),
  KN: createLabel(29.4, 15.1, "wrapped", 10),
  DN: createLabel(25.5, 15.6, "wrapped", 10),
  DE: createLabel(26.6, 11, "wrapped"),
  DC: createLabel(23.35, 12.45, "wrapped"),
  DS: createLabel(24.55, 10.75, "wrapped", 15),
};

/** Callouts that appear early, on the side where they hide no small country. */
export const COUNTRY_LABELS: Record<string, Partial<RegionLabel>> = {
  AE: { layout: "below", minZoom: 7 },
  QA: { layout: "below", minZoom: 8 },
  BH: { layout: "above", minZoom: 8 },
  KW: { layout: "above", minZoom: 8 },
};
