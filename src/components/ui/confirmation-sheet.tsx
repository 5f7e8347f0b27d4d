import type { ReactElement } from "react";

import { translate } from "@/i18n/translate";

import { BottomSheet } from "./bottom-sheet";
import { Button } from "./button";
import { Text } from "./text";

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an action that cannot be undone. Either answer closes it. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmationSheetProps): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text color="subtle" className="px-1 pb-2">
        {message}
      </Text>
      <Button
        variant="danger"
        label={confirmLabel}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button
        variant="plain"
        label={translate("common.cancel")}
        onPress={onClose}
      />
    </BottomSheet>
  );
}
