import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { Accent } from "@/theme/accents";
import { useIsLargeText } from "@/theme/theme-provider";

import { useBottomPadding } from "./use-bottom-padding";

export interface MessageProps {
  icon: IconName;
  accent?: Accent;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An empty or failed state inside content that already scrolls. */
export function Message({
  icon,
  accent = "blue",
  title,
  message,
  action,
}: MessageProps): ReactElement {
  // With large text, the icon would push the action off a small screen.
  const isLargeText = useIsLargeText();

  return (
    <View
      className={`grow items-center justify-center gap-2 px-6 ${isLargeText ? "pb-4" : "py-8"}`}
    >
      {!isLargeText && <IconTile icon={icon} accent={accent} size="large" />}
      <Text
        role="heading"
        variant="sectionTitle"
        align="center"
        className="mt-3 self-stretch"
      >
        {title}
      </Text>
      <Text color="muted" align="center" className="self-stretch">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3" />}
    </View>
  );
}

/** An empty or failed state that fills the rest of the screen. */
export function MessageView(props: MessageProps): ReactElement {
  const paddingBottom = useBottomPadding(true);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      <Message {...props} />
    </ScrollView>
  );
}
