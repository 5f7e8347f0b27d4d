import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function SettingsScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
