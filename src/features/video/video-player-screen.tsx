import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function VideoPlayerScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
