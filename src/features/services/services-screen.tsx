import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function ServicesScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
