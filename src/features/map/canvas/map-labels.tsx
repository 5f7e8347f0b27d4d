import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { createBoundsAround, hasIntersection } from "@/regions/geometry";
import {
  CALLOUT_HEIGHT,
  CALLOUT_PADDING,
  isCallout,
  LABEL_FONT_SIZE,
  LABEL_LINE_HEIGHT,
  LABEL_OFFSETS,
  splitLabelLines,
} from "@/regions/region-label";
import type { RegionShape } from "@/regions/region-shape";
import type { ColorToken } from "@/theme/colors";

import { type Camera, getVisibleBounds, type MapFrame } from "./camera";

/** Spare width, without which Android drops the last word of an Arabic label. */
const LINE_WIDTH = 160;
/** The font's own line is taller than LABEL_LINE_HEIGHT, and Android clips to it. */
const TEXT_STYLE = { fontSize: LABEL_FONT_SIZE, lineHeight: CALLOUT_HEIGHT };

interface MapLabelProps {
  shape: RegionShape;
  camera: Camera;
  color: ColorToken;
}

function MapLabel({ shape, camera, color }: MapLabelProps): ReactElement {
  const { x, y, layout } = shape.label;
  const lines = splitLabelLines(shape.nameAr, layout);
  const hasPill = isCallout(layout);

  function getTransform(
    offsetY: number,
  ): [{ translateX: number }, { translateY: number }] {
    return [
      { translateX: Math.round((x - camera.x) * camera.zoom) },
      { translateY: Math.round((y - camera.y) * camera.zoom + offsetY) },
    ];
  }

  return (
    <>
      {hasPill && (
        <View
          className="absolute h-2.5 w-2.5 rounded-full border-2 border-surface bg-foreground"
          style={{ transform: getTransform(0) }}
        />
      )}
      {lines.map((line, index) => (
        <Text
          key={index}
          testID={`map-label-${shape.code}`}
          variant="captionBold"
          color={hasPill ? "surface" : color}
          align="center"
          // A larger label would cover its neighbours. The list below scales.
          allowFontScaling={false}
          className={
            hasPill
              ? "absolute overflow-hidden rounded-full bg-foreground"
              : "absolute"
          }
          style={{
            ...TEXT_STYLE,
            ...(hasPill
              ? { paddingHorizontal: CALLOUT_PADDING }
              : { width: LINE_WIDTH }),
            transform: getTransform(
              LABEL_OFFSETS[layout] +
                (index - (lines.length - 1) / 2) * LABEL_LINE_HEIGHT,
            ),
          }}
        >
          {line}
        </Text>
      ))}
    </>
  );
}

interface MapLabelsProps {
  shapes: RegionShape[];
  frame: MapFrame;
  getLabelColor?: (code: string) => ColorToken;
}

/**
 * Native text, because react-native-svg does not join Arabic letters on
 * Android. Each label starts at the centre and moves by a transform, which a
 * right-to-left layout does not mirror.
 */
export function MapLabels({
  shapes,
  frame,
  getLabelColor,
}: MapLabelsProps): ReactElement {
  const visibleBounds = getVisibleBounds(frame, 0);
  const labelledShapes = shapes.filter(
    ({ label }) =>
      frame.camera.zoom >= label.minZoom &&
      hasIntersection(createBoundsAround(label, 0), visibleBounds),
  );

  return (
    <View className="absolute inset-0 items-center justify-center">
      {labelledShapes.map((shape) => (
        <MapLabel
          key={shape.code}
          shape={shape}
          camera={frame.camera}
          color={getLabelColor?.(shape.code) ?? "foreground"}
        />
      ))}
    </View>
  );
}
