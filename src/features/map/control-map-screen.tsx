import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function ControlMapScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
