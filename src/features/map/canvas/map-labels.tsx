import { memo, type ReactElement } from "react";
import type { TextStyle } from "react-native";

import { Text } from "@/components/ui/text";
import {
  LABEL_LINE_HEIGHT,
  LABEL_STYLES,
  type LabelStyle,
  type MapLabel,
} from "@/regions/map-label";
import type { ColorToken } from "@/theme/colors";
import { useThemeColors } from "@/theme/theme-provider";
import { FONT_FAMILIES } from "@/theme/typography";

import type { Camera } from "./camera";

/** Spare width, without which Android drops the last word of an Arabic label. */
const SPARE_WIDTH = 40;
/** Glyphs reach beyond LABEL_LINE_HEIGHT, and Android clips them to the view. */
const VERTICAL_PADDING = 3;

const PILL_STYLES: LabelStyle[] = ["callout", "selectedTown"];

export interface LabelColors {
  color: ColorToken;
  /** A pill's colour, or else the colour under the text, which its halo takes. */
  fill: ColorToken;
}

const MapText = memo(function MapText({
  label,
  camera,
  color,
  fill,
}: { label: MapLabel; camera: Camera } & LabelColors): ReactElement {
  const fillColor = useThemeColors()[fill];
  const { font, size } = LABEL_STYLES[label.style];
  const x = (label.x - camera.x) * camera.zoom + label.offsetX;
  const y = (label.y - camera.y) * camera.zoom + label.offsetY;

  const style: TextStyle = {
    position: "absolute",
    fontFamily: FONT_FAMILIES[font],
    fontSize: size,
    lineHeight: LABEL_LINE_HEIGHT,
    paddingVertical: VERTICAL_PADDING,
    transform: [
      { translateX: Math.round(x) },
      { translateY: Math.round(y) },
      ...(label.angle ? [{ rotate: `${label.angle}deg` }] : []),
    ],
    ...(PILL_STYLES.includes(label.style)
      ? {
          width: label.width,
          backgroundColor: fillColor,
          borderRadius: label.height / 2,
          overflow: "hidden",
        }
      : {
          width: label.width + SPARE_WIDTH,
          textShadowColor: fillColor,
          textShadowRadius: 3,
        }),
  };

  return (
    <Text
      testID={`map-label-${label.targetId}`}
      color={color}
      align="center"
      // A larger label would cover its neighbours. The maps' lists scale.
      allowFontScaling={false}
      style={style}
    >
      {label.text}
    </Text>
  );
});

interface MapLabelsProps {
  labels: MapLabel[];
  camera: Camera;
  getLabelColors: (label: MapLabel) => LabelColors;
}

/**
 * Native text, because react-native-svg does not join Arabic letters on
 * Android. Each label starts at its parent's centre and moves by a transform,
 * which a right-to-left layout does not mirror.
 */
export const MapLabels = memo(function MapLabels({
  labels,
  camera,
  getLabelColors,
}: MapLabelsProps): ReactElement[] {
  return labels.map((label) => (
    <MapText
      key={label.targetId || label.text}
      label={label}
      camera={camera}
      {...getLabelColors(label)}
    />
  ));
});
