import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function CurrencyScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
