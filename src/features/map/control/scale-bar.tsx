import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";
import { getKilometersPerUnit } from "@/regions/projection";

import type { Camera } from "../canvas/camera";

const DISTANCES_KM = [20, 30, 50, 100, 200, 300, 500, 1000];
const MIN_BAR_WIDTH = 50;

/** True at the latitude of the view's centre. */
export function ScaleBar({ camera }: { camera: Camera }): ReactElement {
  const pointsPerKilometer = camera.zoom / getKilometersPerUnit(camera.y);
  const distance =
    DISTANCES_KM.find((km) => km * pointsPerKilometer >= MIN_BAR_WIDTH) ??
    DISTANCES_KM.at(-1)!;

  return (
    <View
      aria-hidden
      className="pointer-events-none self-end rounded-lg bg-surface px-1.5 pb-1"
    >
      <Text
        variant="tab"
        color="subtle"
        align="center"
        allowFontScaling={false}
      >
        {translate("map.control.kilometers", { distance })}
      </Text>
      <View
        testID="map-scale"
        className="-mt-1 h-1.5 border-x border-b border-subtle"
        style={{ width: Math.round(distance * pointsPerKilometer) }}
      />
    </View>
  );
}
