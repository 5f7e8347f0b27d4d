import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function PrayerTimesScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
