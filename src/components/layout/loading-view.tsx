import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { translate } from "@/i18n/translate";

/** Lays out skeleton blocks as one element that announces "loading". */
export function LoadingView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <View
      accessible
      aria-busy
      role="progressbar"
      aria-label={translate("common.loading")}
      className="shrink gap-2.5 overflow-hidden px-4"
    >
      {children}
    </View>
  );
}
