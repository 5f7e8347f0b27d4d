import { type ReactElement, useState } from "react";

import { TextField } from "@/components/ui/text-field";
import { translate } from "@/i18n/translate";

import { findAccountError, findBranchError } from "./build-bban";

const VALIDATORS = { account: findAccountError, branch: findBranchError };

interface DigitsFieldProps {
  name: keyof typeof VALIDATORS;
  value: string;
  /** undefined until a bank is chosen. Longer input is kept and reported. */
  expectedLength?: number;
  onChangeText: (text: string) => void;
}

export function DigitsField({
  name,
  expectedLength = Infinity,
  ...inputProps
}: DigitsFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const label = translate(`services.bban.${name}`);
  const errorKind = VALIDATORS[name](inputProps.value, expectedLength)?.kind;
  // An account that is still being typed may start with zeros.
  const isErrorVisible =
    errorKind === "notDigits" ||
    errorKind === "tooLong" ||
    (errorKind === "allZeros" &&
      (!isFocused || inputProps.value.length >= expectedLength));
  const length = translate("services.bban.digits", { count: expectedLength });

  return (
    <TextField
      {...inputProps}
      label={label}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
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
        isErrorVisible
          ? translate(`services.bban.${errorKind}`, {
              field: label,
              length,
            })
          : undefined
      }
    />
  );
}
