import type { ReactElement } from "react";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { DescriptionRow } from "@/components/ui/description-row";
import { RowGroup } from "@/components/ui/row-group";
import { usePushActions } from "@/hooks/use-push-actions";
import { useRuntime } from "@/hooks/use-runtime";
import { useShowToast } from "@/hooks/use-show-toast";
import { translate } from "@/i18n/translate";

export function PushExplanationSheet(): ReactElement {
  const { markExplanationSeen } = useRuntime().push;
  const { enableNotifications, openSystemSettings } = usePushActions();
  const showToast = useShowToast();

  function acceptNotifications(): void {
    markExplanationSeen();
    enableNotifications(() =>
      showToast(translate("push.denied"), {
        label: translate("push.openSettingsShort"),
        onPress: openSystemSettings,
      }),
    );
  }

  return (
    <BottomSheet
      title={translate("push.explanation.title")}
      onClose={markExplanationSeen}
    >
      <RowGroup>
        <DescriptionRow
          icon="bell-ring"
          accent="red"
          title={translate("push.explanation.breakingTitle")}
          description={translate("push.explanation.breaking")}
        />
        <DescriptionRow
          icon="shield-check"
          accent="green"
          title={translate("push.explanation.privacyTitle")}
          description={translate("push.explanation.privacy")}
        />
      </RowGroup>
      <Button
        label={translate("push.explanation.enable")}
        onPress={acceptNotifications}
      />
      <Button
        variant="plain"
        label={translate("push.explanation.decline")}
        onPress={markExplanationSeen}
      />
    </BottomSheet>
  );
}
