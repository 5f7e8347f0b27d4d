import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function WeatherScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
