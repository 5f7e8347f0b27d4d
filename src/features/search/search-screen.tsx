import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function SearchScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
