import { getStringAsync } from "expo-clipboard";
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
import { useRuntime } from "@/hooks/use-runtime";
import { useShowToast } from "@/hooks/use-show-toast";
import { translate } from "@/i18n/translate";
import { hasDraftText } from "@/stores/verify/draft-store";

import { DiscardDraftSheet } from "./confirmation-sheets";
import { ContactFields } from "./contact-fields";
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
  const showToast = useShowToast();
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

  /** Appends to the claim, so that typed text is never replaced. */
  async function pasteClaim(): Promise<void> {
    const text = await getStringAsync().catch(() => "");
    if (text.trim() === "")
      return showToast(translate("verify.form.nothingToPaste"));
    const { claimText } = verify.draftState.getState().draft.fields;
    void verify.updateDraft({
      claimText: claimText.trim() === "" ? text : `${claimText}\n${text}`,
    });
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
          <Button
            variant="tonal"
            size="compact"
            icon="clipboard-paste"
            label={translate("verify.form.paste")}
            onPress={() => void pasteClaim()}
            className="-mt-1.5 self-start"
          />
          <DraftField
            {...getFieldProps("source")}
            autoCapitalize="none"
            placeholder={translate("verify.form.sourcePlaceholder")}
          />
        </Card>
        <ContactFields getFieldProps={getFieldProps} />
        {hasText && (
          <Button
            variant="plain"
            icon="trash-2"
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
