import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function SavedArticlesScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
