import type { ReactElement } from "react";
import { View } from "react-native";

import type { Accent } from "@/theme/accents";

import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

interface DescriptionRowProps {
  icon: IconName;
  accent: Accent;
  title: string;
  description: string;
}

/** A row of a RowGroup that explains something and has no action. */
export function DescriptionRow({
  icon,
  accent,
  title,
  description,
}: DescriptionRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-start gap-3 px-3.5 py-3">
      <IconTile icon={icon} accent={accent} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text color="subtle">{description}</Text>
      </View>
    </View>
  );
}
