import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useCopyText } from "@/hooks/use-copy-text";
import { translate } from "@/i18n/translate";
import { isolateLeftToRight } from "@/lib/bidi";

interface ReferenceCodeProps {
  serverRef: string;
  onCopy?: () => void;
}

export function ReferenceCode({
  serverRef,
  onCopy,
}: ReferenceCodeProps): ReactElement {
  const copyText = useCopyText();
  return (
    <Card className="flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {translate("verify.reference.label")}
        </Text>
        <Text variant="value">{isolateLeftToRight(serverRef)}</Text>
      </View>
      <IconButton
        variant="tonal"
        icon="copy"
        label={translate("verify.reference.copy")}
        onPress={() => void copyText(serverRef).then(onCopy)}
      />
    </Card>
  );
}
