import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

import { BackButton } from "./back-button";

interface ScreenHeaderProps {
  title?: string;
  /** Follows the title, or fills the row when there is none. */
  children?: ReactNode;
}

/** The header of a screen that opens over the tabs. */
export function ScreenHeader({
  title,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 py-2.5">
      <BackButton />
      {title ? (
        <Text
          role="heading"
          variant="sectionTitle"
          numberOfLines={2}
          className="flex-1"
        >
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
