import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Icon } from "./icon";
import { Text } from "./text";

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );

  return (
    <View accessible role="alert" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon="circle-alert" color="on-red" size={16} />
      </View>
      <Text variant="captionBold" color="on-red" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
