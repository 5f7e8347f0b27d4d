import { act, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { Dimensions } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { renderStrictly } from "../../../../tests/support/render-strictly";
import {
  getLabelPosition,
  IN_MAP,
  tapMapAt,
} from "../../../../tests/support/map-actions";
import { NewsMapCard } from "../news/news-map-card";
import { loadRegionMap } from "../news/region-map";

const FRAME_COUNT = 60;
const PINCH_FRAME = { scaleChange: 1.02 };
const PAN_FRAME = { changeX: -1, changeY: -0.5 };

function setWindowSize(width, height) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}

beforeEach(() => setWindowSize(390, 844));

function renderCanvas(kind = "state") {
  const onRender = jest.fn();
  const onSelect = jest.fn();
  renderStrictly(
    <Profiler id="map" onRender={onRender}>
      <NewsMapCard
        kind={kind}
        regionMap={loadRegionMap(kind)}
        onSelect={onSelect}
      />
    </Profiler>,
  );
  return { onRender, onSelect };
}

/** Flushes React after each frame, so that no render can be batched away. */
async function sendFrames(testId, event) {
  for (let index = 0; index < FRAME_COUNT; index++) {
    await act(async () => getByGestureTestId(testId).handlers.onChange(event));
  }
}

function endGesture(testId) {
  return act(async () => getByGestureTestId(testId).handlers.onEnd({}, true));
}

async function pinchOpen() {
  await sendFrames("map-pinch", PINCH_FRAME);
  await endGesture("map-pinch");
}

it.each([
  ["pinch", "map-pinch", PINCH_FRAME],
  ["pan", "map-pan", PAN_FRAME],
])("does not render during the frames of a %s", async (_, testId, event) => {
  const { onRender } = renderCanvas();
  await pinchOpen();
  onRender.mockClear();

  await sendFrames(testId, event);

  expect(onRender).not.toHaveBeenCalled();
});

it("redraws the map at its new position when a pan ends", async () => {
  renderCanvas();
  await pinchOpen();
  const { x, y } = getLabelPosition("KN");

  await sendFrames("map-pan", PAN_FRAME);
  await endGesture("map-pan");

  expect(getLabelPosition("KN")).toEqual({ x: x - 60, y: y - 30 });
});

it("keeps the Svg at the viewport's size when zoomed", async () => {
  renderCanvas();
  const getSize = () => {
    const { bbWidth, bbHeight } = screen.getByTestId(
      "map-drawing",
      IN_MAP,
    ).props;
    return [bbWidth, bbHeight];
  };

  await pinchOpen();

  expect(getSize()).toEqual([358, 358]);
});

it("selects the state under a tap after a pinch and a pan", async () => {
  const { onSelect } = renderCanvas();
  await pinchOpen();
  await sendFrames("map-pan", PAN_FRAME);
  await endGesture("map-pan");

  await tapMapAt(getLabelPosition("KN"));

  expect(onSelect.mock.calls).toEqual([["KN"]]);
});

it.each([
  ["leaves a vertical drag to the page while all of Sudan shows", "state", 6],
  ["pans on a vertical drag in the world's first view", "country", undefined],
])("%s", (_, kind, expectedOffset) => {
  renderCanvas(kind);

  expect(getByGestureTestId("map-pan").config.activeOffsetXEnd).toBe(
    expectedOffset,
  );
});

it.each([
  [390, 844],
  [360, 640],
])(
  "names all 18 states in the first view of a %d by %d window",
  (width, height) => {
    setWindowSize(width, height);

    renderCanvas();

    expect(screen.getAllByTestId(/^map-label-/, IN_MAP)).toHaveLength(18);
  },
);

it("names Sudan in the world's first view of a 320 by 568 window", () => {
  setWindowSize(320, 568);

  renderCanvas("country");

  expect(screen.getByText("السودان", IN_MAP)).toBeOnTheScreen();
});

describe("when the map's height changes", () => {
  it("keeps the zoom that the reader chose", async () => {
    renderCanvas();
    await pinchOpen();
    const { x } = getLabelPosition("KN");

    act(() => setWindowSize(390, 600));

    expect(getLabelPosition("KN").x).toBe(x);
  });

  it("fits an unmoved map to the new height", () => {
    renderCanvas();
    const { x } = getLabelPosition("RS");

    act(() => setWindowSize(390, 500));

    expect(getLabelPosition("RS").x).toBeLessThan(x);
  });
});

it("draws the rivers on the map of Sudan", () => {
  renderCanvas();

  expect(screen.getByTestId("map-rivers", IN_MAP).props.d).toMatch(/^M\d/);
});
