import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useVerifyAlerts } from "@/hooks/use-verify-alerts";
import { translate } from "@/i18n/translate";

export function VerifyCard(): ReactElement {
  const navigation = useNavigation();
  const title = translate("services.hub.verifyTitle");
  const message = translate("services.hub.verifyMessage");
  const { verdictCount, failureCount } = useVerifyAlerts();
  const alerts = (
    [
      { name: "verdicts", accent: "blue", count: verdictCount },
      { name: "failures", accent: "amber", count: failureCount },
    ] as const
  )
    .filter(({ count }) => count > 0)
    .map(({ name, accent, count }) => ({
      accent,
      label: translate(`services.hub.${name}`, { count }),
    }));

  return (
    <Touchable
      label={`${title}، ${alerts.map(({ label }) => label).join("، ") || message}`}
      onPress={() => navigation.navigate("Verify")}
      className="flex-row items-center gap-3 rounded-card bg-surface p-3.5"
    >
      <IconTile icon="shield-check" accent="blue" size="medium" />
      <View className="flex-1">
        <Text variant="sectionTitle">{title}</Text>
        {alerts.length > 0 ? (
          <View className="items-start gap-1.5">
            {alerts.map((alert) => (
              <Badge key={alert.accent} {...alert} />
            ))}
          </View>
        ) : (
          <Text color="muted">{message}</Text>
        )}
      </View>
      <Icon icon="chevron-left" color="muted" size={18} />
    </Touchable>
  );
}
