import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { translate } from "@/i18n/translate";

export function BackButton({
  className,
}: {
  className?: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-right"
      variant="surface"
      label={translate("common.back")}
      onPress={() => navigation.goBack()}
      className={className}
    />
  );
}
