import type { ReactElement } from "react";
import { Path, type PathProps } from "react-native-svg";

import type { GridPath } from "@/regions/region-shape";

import { convertMapToScreen, type MapFrame } from "./camera";

interface MapPathProps extends PathProps {
  path: GridPath;
  frame: MapFrame;
  /** In screen points, like strokeDasharray. */
  strokeWidth?: number;
  strokeDasharray?: number[];
}

/** Bundled geometry, which the native renderer scales. It is unfilled by default. */
export function MapPath({
  path,
  frame,
  strokeWidth = 1,
  strokeDasharray,
  ...props
}: MapPathProps): ReactElement {
  const scale = frame.camera.zoom / path.stepsPerUnit;
  const origin = convertMapToScreen({ x: 0, y: 0 }, frame);
  return (
    <Path
      d={path.pathData}
      transform={[scale, 0, 0, scale, origin.x, origin.y]}
      fill="none"
      strokeLinejoin="round"
      strokeWidth={strokeWidth / scale}
      strokeDasharray={strokeDasharray?.map((length) => length / scale)}
      {...props}
    />
  );
}
