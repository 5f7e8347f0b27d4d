import { act, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { renderStrictly } from "../../../../tests/support/render-strictly";
import {
  getLabelPosition,
  IN_MAP,
  tapMapAt,
} from "../../../../tests/support/map-actions";
import { SUDAN_AREA } from "../canvas/map-area";
import { MapCanvas } from "../canvas/map-canvas";

const FRAME_COUNT = 60;
const PINCH_FRAME = { scaleChange: 1.02 };
const PAN_FRAME = { changeX: -1, changeY: -0.5 };

function renderCanvas() {
  const onRender = jest.fn();
  const onSelect = jest.fn();
  renderStrictly(
    <Profiler id="map" onRender={onRender}>
      <MapCanvas
        area={SUDAN_AREA}
        label="خريطة"
        renderDrawing={() => null}
        selectedCode={undefined}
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
  const { x, y } = getLabelPosition("KH");

  await sendFrames("map-pan", PAN_FRAME);
  await endGesture("map-pan");

  expect(getLabelPosition("KH")).toEqual({ x: x - 60, y: y - 30 });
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

  expect(getSize()).toEqual([718, 677]);
});

it("selects the state under a tap after a pinch and a pan", async () => {
  const { onSelect } = renderCanvas();
  await pinchOpen();
  await sendFrames("map-pan", PAN_FRAME);
  await endGesture("map-pan");

  await tapMapAt(getLabelPosition("GZ"));

  expect(onSelect.mock.calls).toEqual([["GZ"]]);
});
