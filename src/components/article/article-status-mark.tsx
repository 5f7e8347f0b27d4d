import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { ArticleStatus } from "@/hooks/use-article-status";
import { translate } from "@/i18n/translate";
import type { ColorToken } from "@/theme/colors";

interface ArticleStatusMarkProps {
  status: ArticleStatus;
  color?: ColorToken;
}

export function ArticleStatusMark({
  status,
  color = status === "read" ? "muted" : "on-amber",
}: ArticleStatusMarkProps): ReactElement | null {
  if (status === "unread") return null;
  return (
    <View className="flex-row items-center gap-1">
      <Icon
        icon={status === "read" ? "check" : "cloud-off"}
        color={color}
        size={14}
      />
      <Text variant="caption" color={color}>
        {translate(`feed.${status}`)}
      </Text>
    </View>
  );
}
