import { type ComponentProps, type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";

import { DraftField } from "./draft-field";
import type { FieldName } from "./validate-form";

interface ContactFieldsProps {
  getFieldProps: (
    name: FieldName,
    nextName?: FieldName,
  ) => ComponentProps<typeof DraftField>;
}

/** Collapsed under their notice, unless the draft holds text that would be sent. */
export function ContactFields({
  getFieldProps,
}: ContactFieldsProps): ReactElement {
  const hasText = useStore(
    useRuntime().verify.draftState,
    ({ draft: { fields } }) =>
      fields.contactName + fields.contactPhone + fields.contactEmail !== "",
  );
  const [isExpanded, setIsExpanded] = useState(hasText);

  return (
    <>
      <Notice
        icon="lock"
        accent="blue"
        title={translate("verify.form.privacyTitle")}
        message={translate("verify.form.privacyMessage")}
      />
      {isExpanded || hasText ? (
        <Card className="gap-4 p-4">
          <DraftField
            {...getFieldProps("contactName", "contactPhone")}
            autoCorrect={false}
          />
          <DraftField
            {...getFieldProps("contactPhone", "contactEmail")}
            isLeftToRight
            inputMode="tel"
          />
          <DraftField
            {...getFieldProps("contactEmail")}
            isLeftToRight
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Card>
      ) : (
        <Button
          variant="plain"
          icon="plus"
          label={translate("verify.form.addContact")}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
