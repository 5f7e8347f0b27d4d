import { type ReactElement, useMemo } from "react";
import { Path, type PathProps } from "react-native-svg";

import type { Ring } from "@/regions/geometry";

import { buildScreenPath } from "./build-screen-path";
import type { MapFrame } from "./camera";

interface RingPathProps extends PathProps {
  rings: Ring[];
  frame: MapFrame;
}

/** One native path for any number of rings. It is unfilled by default. */
export function RingPath({
  rings,
  frame,
  ...props
}: RingPathProps): ReactElement {
  const pathData = useMemo(() => buildScreenPath(rings, frame), [rings, frame]);
  return <Path d={pathData} fill="none" strokeLinejoin="round" {...props} />;
}
