import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { DropdownButton } from "@/components/ui/dropdown-button";
import { OptionSheet } from "@/components/ui/option-sheet";
import { translate } from "@/i18n/translate";

import {
  type Currency,
  type CurrencyPair,
  selectCurrency,
} from "./currency-pair";

interface CurrencyPickerProps {
  side: keyof CurrencyPair;
  pair: CurrencyPair;
  currencies: Currency[];
  onChangePair: (pair: CurrencyPair) => void;
}

export function CurrencyPicker({
  side,
  pair,
  currencies,
  onChangePair,
}: CurrencyPickerProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = translate(`services.currency.${side}`);

  return (
    <>
      <DropdownButton
        label={label}
        value={pair[side].nameAr}
        fill={side === "source" ? "inset" : "tint"}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
      />
      {isSheetOpen && (
        <OptionSheet
          title={label}
          options={currencies.map(({ code, nameAr }) => ({
            value: code,
            label: nameAr,
            detail: code,
          }))}
          selectedValue={pair[side].code}
          onSelect={(selectedCode) => {
            const currency = currencies.find(
              ({ code }) => code === selectedCode,
            );
            if (currency) onChangePair(selectCurrency(pair, side, currency));
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
