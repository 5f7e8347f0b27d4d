import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { findLargestRing } from "@/regions/geometry";
import type { RegionShape } from "@/regions/region-shape";
import { useThemeColors } from "@/theme/theme-provider";

import { fitCamera } from "../canvas/camera";
import { RingPath } from "../canvas/ring-path";

const TILE_VIEWPORT = { width: 44, height: 44 };
const TILE_PADDING = 7;

function RegionSilhouette({ shape }: { shape: RegionShape }): ReactElement {
  const colors = useThemeColors();
  const { rings, frame } = useMemo(() => {
    const mainland = findLargestRing(shape.rings);
    const camera = fitCamera(mainland, TILE_VIEWPORT, TILE_PADDING);
    return { rings: [mainland], frame: { camera, viewport: TILE_VIEWPORT } };
  }, [shape]);

  return (
    <View className="rounded-control bg-blue-container">
      <Svg {...TILE_VIEWPORT}>
        <RingPath rings={rings} frame={frame} fill={colors["map-4"]} />
      </Svg>
    </View>
  );
}

interface RegionRowProps {
  shape: RegionShape;
  detail: string | undefined;
  onPress: () => void;
}

export function RegionRow({
  shape,
  detail,
  onPress,
}: RegionRowProps): ReactElement {
  return (
    <Touchable
      label={detail ? `${shape.nameAr}، ${detail}` : shape.nameAr}
      onPress={onPress}
      className="flex-row items-center gap-3 px-3 py-2.5"
    >
      <RegionSilhouette shape={shape} />
      <View className="flex-1">
        <Text variant="label">{shape.nameAr}</Text>
        {detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <Icon icon={ChevronLeft} color="muted" size={18} />
    </Touchable>
  );
}
