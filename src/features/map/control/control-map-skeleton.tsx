import type { ReactElement } from "react";
import Svg from "react-native-svg";

import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";
import { SUDAN_OUTLINE } from "@/regions/sudan-shapes";
import { useThemeColors } from "@/theme/theme-provider";

import { fitCamera } from "../canvas/camera";
import { SUDAN_AREA } from "../canvas/map-area";
import { RingPath } from "../canvas/ring-path";
import { useMapViewport } from "../canvas/use-map-viewport";

export function ControlMapSkeleton(): ReactElement {
  const colors = useThemeColors();
  const viewport = useMapViewport();
  const camera = fitCamera(SUDAN_AREA.initialBounds, viewport);

  return (
    <>
      <Card>
        <Skeleton className="m-3.5 h-4 w-1/2 rounded-full" />
        <Svg {...viewport}>
          <RingPath
            rings={SUDAN_OUTLINE}
            frame={{ camera, viewport }}
            fill={colors["surface-muted"]}
          />
        </Svg>
        <Skeleton className="m-3.5 h-16 rounded-control" />
      </Card>
      <Skeleton className="h-28 rounded-card" />
    </>
  );
}
