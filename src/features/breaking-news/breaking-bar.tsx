import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import type { BreakingItem } from "@/api/resources/breaking";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { translate } from "@/i18n/translate";

interface BreakingBarProps {
  item: BreakingItem;
  onDismiss: () => void;
}

export function BreakingBar({
  item,
  onDismiss,
}: BreakingBarProps): ReactElement {
  const navigation = useNavigation();
  const label = translate("breaking.label", { title: item.title });
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);

  return (
    <View
      testID="breaking-bar"
      className="flex-row items-center bg-breaking pe-1"
    >
      <Touchable
        role="link"
        label={label}
        onPress={() =>
          navigation.navigate("Article", { articleId: item.articleId })
        }
        className="flex-1 flex-row items-center gap-2.5 py-1.5 ps-4"
      >
        <Text
          variant="captionBold"
          color="breaking"
          className="overflow-hidden rounded-md bg-on-breaking px-2 py-0.5"
        >
          {translate("breaking.badge")}
        </Text>
        <Text
          variant="bodyBold"
          color="on-breaking"
          numberOfLines={2}
          className="flex-1"
        >
          {item.title}
        </Text>
      </Touchable>
      <IconButton
        icon="x"
        color="on-breaking"
        label={translate("breaking.dismiss")}
        onPress={onDismiss}
      />
    </View>
  );
}
