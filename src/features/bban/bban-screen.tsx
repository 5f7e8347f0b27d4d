import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function BbanScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
