import Lock from "lucide-react-native/icons/lock";
import Trash from "lucide-react-native/icons/trash-2";
import {
  type ComponentProps,
  createRef,
  type ReactElement,
  useState,
} from "react";
import { Keyboard, type TextInput } from "react-native";
import { useStore } from "zustand";

import { FormScrollView } from "@/components/layout/form-scroll-view";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";
import { hasDraftText } from "@/stores/verify/draft-store";

import { DiscardDraftSheet } from "./confirmation-sheets";
import { DraftField } from "./draft-field";
import { SubmitBar } from "./submit-bar";
import {
  buildSubmission,
  FIELD_NAMES,
  type FieldName,
  findFieldError,
} from "./validate-form";

// The space under the focused field for its hint or error.
const FIELD_MESSAGE_HEIGHT = 48;

export function VerifyForm({
  onSubmitted,
}: {
  onSubmitted: (localId: string) => void;
}): ReactElement {
  const { verify } = useRuntime();
  const hasText = useStore(verify.draftState, ({ draft }) =>
    hasDraftText(draft.fields),
  );
  const [inputRefs] = useState(() => ({
    claimText: createRef<TextInput>(),
    source: createRef<TextInput>(),
    contactName: createRef<TextInput>(),
    contactPhone: createRef<TextInput>(),
    contactEmail: createRef<TextInput>(),
  }));
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const [submitBarHeight, setSubmitBarHeight] = useState(0);

  async function submitForm(): Promise<void> {
    const { fields } = verify.draftState.getState().draft;
    const invalidName = FIELD_NAMES.find((name) =>
      findFieldError(name, fields[name]),
    );
    setHasTriedSubmit(invalidName !== undefined);
    if (invalidName) {
      inputRefs[invalidName].current?.focus();
      return;
    }

    Keyboard.dismiss();
    setIsSubmitting(true);
    const localId = await verify.submitDraft(buildSubmission(fields));
    setIsSubmitting(false);
    if (localId) onSubmitted(localId);
  }

  function getFieldProps(
    name: FieldName,
    nextName?: FieldName,
  ): ComponentProps<typeof DraftField> {
    return {
      name,
      hasTriedSubmit,
      readOnly: isSubmitting,
      ref: inputRefs[name],
      ...(nextName && {
        returnKeyType: "next",
        submitBehavior: "submit",
        onSubmitEditing: () => inputRefs[nextName].current?.focus(),
      }),
    };
  }

  return (
    <>
      <FormScrollView
        keyboardClearance={submitBarHeight + FIELD_MESSAGE_HEIGHT}
      >
        <Card className="gap-4 p-4">
          <DraftField
            {...getFieldProps("claimText")}
            multiline
            placeholder={translate("verify.form.claimPlaceholder")}
          />
          <DraftField
            {...getFieldProps("source", "contactName")}
            autoCapitalize="none"
            placeholder={translate("verify.form.sourcePlaceholder")}
          />
        </Card>
        <Notice
          icon={Lock}
          accent="blue"
          title={translate("verify.form.privacyTitle")}
          message={translate("verify.form.privacyMessage")}
        />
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
        {hasText && (
          <Button
            variant="plain"
            icon={Trash}
            label={translate("verify.discard.action")}
            onPress={() => setIsDiscarding(true)}
          />
        )}
      </FormScrollView>
      <SubmitBar
        isSubmitting={isSubmitting}
        onSubmit={() => void submitForm()}
        onHeightChange={setSubmitBarHeight}
      />
      {isDiscarding && (
        <DiscardDraftSheet
          onClose={() => setIsDiscarding(false)}
          onDiscarded={() => setHasTriedSubmit(false)}
        />
      )}
    </>
  );
}
