import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { Text } from "@/components/ui/text";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";

import { DiscardDraftSheet } from "./confirmation-sheets";
import { CardActions, StatusCard } from "./status-card";

export function DraftCard({ onOpen }: { onOpen: () => void }): ReactElement {
  const claimText = useStore(useRuntime().verify.draftState, ({ draft }) =>
    draft.fields.claimText.trim(),
  );
  const [isDiscarding, setIsDiscarding] = useState(false);

  return (
    <StatusCard
      status="draft"
      claimText={claimText || translate("verify.list.emptyClaim")}
      onPress={onOpen}
    >
      <CardActions
        deleteLabel={translate("verify.discard.action")}
        onDelete={() => setIsDiscarding(true)}
      >
        <Text variant="caption" color="muted" className="shrink">
          {translate("verify.statuses.draft.message")}
        </Text>
      </CardActions>
      {isDiscarding && (
        <DiscardDraftSheet onClose={() => setIsDiscarding(false)} />
      )}
    </StatusCard>
  );
}
