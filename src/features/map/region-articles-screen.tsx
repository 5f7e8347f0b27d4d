import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function RegionArticlesScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
