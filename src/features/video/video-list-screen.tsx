import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function VideoListScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
