import { act, fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { tap } from "./reader-actions";

/** Everything inside the map is hidden from screen readers. */
export const IN_MAP = { includeHiddenElements: true };

export async function openMap() {
  await tap("tab", "الخريطة");
  await screen.findByRole("img", { name: /^خريطة ولايات السودان/ });
}

/** The position of a region's label, from the map's top left corner. */
export function getLabelPosition(code) {
  const map = screen.getByRole("img", { name: /^خريطة/ });
  const { width, height } = StyleSheet.flatten(map.props.style);
  const [label] = screen.getAllByTestId(`map-label-${code}`, IN_MAP);
  const [{ translateX }, { translateY }] = StyleSheet.flatten(
    label.props.style,
  ).transform;
  return { x: width / 2 + translateX, y: height / 2 + translateY };
}

/** Jest has no layout, so this gives the control map a phone's size. */
export async function layOutControlMap() {
  fireEvent(await screen.findByTestId("control-map"), "layout", {
    nativeEvent: { layout: { width: 390, height: 560 } },
  });
}

export function tapMapAt(position) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId("map-tap"), [
      { state: State.BEGAN, ...position },
      { state: State.ACTIVE, ...position },
      { state: State.END, ...position },
    ]),
  );
}

export function tapRegion(code) {
  return tapMapAt(getLabelPosition(code));
}
