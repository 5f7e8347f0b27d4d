import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function OpinionScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
