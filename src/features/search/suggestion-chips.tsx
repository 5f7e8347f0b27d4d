import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";
import { NEWS_SECTIONS } from "@/lib/sections";

export function ChipGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-1.5 pt-1.5">
      <Text role="heading" variant="label" className="px-1">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-2 gap-y-1">{children}</View>
    </View>
  );
}

export function SectionSuggestions(): ReactElement {
  const navigation = useNavigation();
  return (
    <ChipGroup title={translate("search.browseSections")}>
      {NEWS_SECTIONS.map((section) => (
        <Chip
          key={section}
          label={translate(`sections.${section}`)}
          onPress={() => navigation.navigate("SectionArticles", { section })}
        />
      ))}
    </ChipGroup>
  );
}
