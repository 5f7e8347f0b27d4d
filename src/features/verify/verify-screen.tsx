import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function VerifyScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
