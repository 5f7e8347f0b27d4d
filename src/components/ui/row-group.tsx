import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./card";

/** A card whose children are separated by hairlines. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <View className="h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
