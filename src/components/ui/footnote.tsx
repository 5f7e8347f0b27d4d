import type { ReactElement } from "react";

import { Text } from "./text";

export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="muted" align="center" className="px-4 py-1">
      {children}
    </Text>
  );
}
