import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function MapScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
