import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function AboutScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
