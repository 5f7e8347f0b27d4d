import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function DateConverterScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
