import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { translate } from "@/i18n/translate";

import { convertCurrency } from "./convert-currency";
import { type Currency, type CurrencyPair, swapPair } from "./currency-pair";
import { CurrencyPicker } from "./currency-picker";
import { describeMagnitude, describeRatesUsed } from "./describe-conversion";
import { findAmountError, MAX_DIGIT_COUNT, parseAmount } from "./parse-amount";

// Longer text needs a smaller font to fit a small phone.
const MAX_LARGE_AMOUNT_LENGTH = 8;
const MAX_LARGE_RESULT_LENGTH = 12;

interface ConverterCardProps {
  pair: CurrencyPair;
  currencies: Currency[];
  onChangePair: (pair: CurrencyPair) => void;
}

export function ConverterCard(props: ConverterCardProps): ReactElement {
  const { pair, onChangePair } = props;
  const [amountText, setAmountText] = useState("1");
  const amount = parseAmount(amountText);
  const error = findAmountError(amountText);
  const result =
    amount &&
    convertCurrency({
      amount,
      sellRate: pair.source.sell,
      buyRate: pair.target.buy,
    });

  function getCaption(): string {
    if (error) return translate("services.currency.correctAmount");
    if (!result) return translate("services.currency.enterAmount");
    return [describeMagnitude(result, pair.target), describeRatesUsed(pair)]
      .filter(Boolean)
      .join(" · ");
  }

  return (
    <Card className="gap-2 p-3.5">
      <TextField
        label={translate("services.currency.amount")}
        variant={
          amountText.length > MAX_LARGE_AMOUNT_LENGTH ? "bodyBold" : "value"
        }
        inputMode="decimal"
        isLeftToRight
        selectTextOnFocus
        value={amountText}
        onChangeText={setAmountText}
        error={
          error
            ? translate(`services.currency.errors.${error}`, {
                maxDigitCount: MAX_DIGIT_COUNT,
              })
            : undefined
        }
        accessory={
          <View className="max-w-[55%] flex-row p-1.5">
            <CurrencyPicker side="source" {...props} />
          </View>
        }
      />
      <IconButton
        icon={ArrowDownUp}
        variant="tonal"
        label={translate("services.currency.swap")}
        onPress={() => onChangePair(swapPair(pair))}
        className="self-center"
      />
      <View className="gap-0.5 rounded-control bg-green-container pb-3 pe-1.5 ps-3.5 pt-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text
            selectable
            aria-live="polite"
            variant={
              result && result.length > MAX_LARGE_RESULT_LENGTH
                ? "value"
                : "display"
            }
            color="on-green"
            className="shrink"
          >
            {result ?? "–"}
          </Text>
          <CurrencyPicker side="target" {...props} />
        </View>
        <Text variant="caption" color="on-green">
          {getCaption()}
        </Text>
      </View>
    </Card>
  );
}
