import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useThemeColors } from "@/theme/theme-provider";

interface PullToRefreshProps extends Omit<RefreshControlProps, "refreshing"> {
  onRefresh: () => Promise<unknown>;
}

/** A refreshControl that spins for a pull, and not for a background refresh. */
export function PullToRefresh({
  onRefresh,
  ...props
}: PullToRefreshProps): ReactElement {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors["surface-raised"]}
    />
  );
}
