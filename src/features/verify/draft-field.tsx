import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { TextField } from "@/components/ui/text-field";
import type { TextInputProps } from "@/components/ui/text-input";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";

import {
  countCharacters,
  type FieldName,
  findFieldError,
  MAX_TEXT_LENGTH,
} from "./validate-form";

interface DraftFieldProps extends Omit<TextInputProps, "label"> {
  name: FieldName;
  hasTriedSubmit: boolean;
}

/** One field of the draft. A keystroke renders only this component again. */
export function DraftField({
  name,
  hasTriedSubmit,
  ...props
}: DraftFieldProps): ReactElement {
  const { verify } = useRuntime();
  const text = useStore(verify.draftState, ({ draft }) => draft.fields[name]);
  const [hasBlurred, setHasBlurred] = useState(false);
  const length = countCharacters(text);
  const isErrorVisible =
    hasTriedSubmit || (hasBlurred && length > 0) || length > MAX_TEXT_LENGTH;
  const isOptional = name !== "claimText";

  return (
    <TextField
      label={translate(`verify.fields.${name}`)}
      annotation={
        isOptional && length <= MAX_TEXT_LENGTH
          ? translate("verify.form.optional")
          : translate("verify.form.counter", { length, limit: MAX_TEXT_LENGTH })
      }
      value={text}
      error={isErrorVisible ? findFieldError(name, text) : undefined}
      onChangeText={(nextText) => void verify.updateDraft({ [name]: nextText })}
      onBlur={() => setHasBlurred(length > 0)}
      // The system's autofill would keep its own copy of what is typed.
      autoComplete="off"
      importantForAutofill="no"
      {...props}
    />
  );
}
