import type { ReactElement } from "react";

import { TextField } from "@/components/ui/text-field";
import { translate } from "@/i18n/translate";

import { findFieldError } from "./build-bban";

interface DigitsFieldProps {
  label: string;
  value: string;
  /** undefined until a bank is chosen. Longer input is kept and reported. */
  expectedLength?: number;
  onChangeText: (text: string) => void;
}

export function DigitsField({
  expectedLength = Infinity,
  ...inputProps
}: DigitsFieldProps): ReactElement {
  const errorKind = findFieldError(inputProps.value, expectedLength)?.kind;
  const length = translate("services.bban.digits", { count: expectedLength });

  return (
    <TextField
      {...inputProps}
      inputMode="numeric"
      isLeftToRight
      autoComplete="off"
      autoCorrect={false}
      importantForAutofill="no"
      annotation={
        Number.isFinite(expectedLength)
          ? translate("services.bban.maxLength", { length })
          : undefined
      }
      error={
        errorKind === "notDigits" || errorKind === "tooLong"
          ? translate(`services.bban.${errorKind}`, {
              field: inputProps.label,
              length,
            })
          : undefined
      }
    />
  );
}
