import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function MatchesScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
