import { cx } from "class-variance-authority";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { FieldError } from "@/components/ui/field-error";
import { IconButton } from "@/components/ui/icon-button";
import { Span } from "@/components/ui/span";
import { Text } from "@/components/ui/text";
import { TextInput } from "@/components/ui/text-input";
import { translate } from "@/i18n/translate";
import { useIsLargeText } from "@/theme/theme-provider";
import type { TextVariant } from "@/theme/typography";

import { convertCurrency } from "./convert-currency";
import { type Currency, type CurrencyPair, swapPair } from "./currency-pair";
import { CurrencyPicker } from "./currency-picker";
import {
  describeMagnitude,
  describeRatesUsed,
  getUnitName,
  OPPOSITE_SIDES,
  type RateSide,
} from "./describe-conversion";
import { findAmountError, MAX_DIGIT_COUNT, parseAmount } from "./parse-amount";

// Longer text needs a smaller font to fit a small phone.
const MAX_LARGE_AMOUNT_LENGTH = 8;

function getResultVariant(length: number, isLargeText: boolean): TextVariant {
  if (length <= (isLargeText ? 9 : 11)) return "display";
  return length <= (isLargeText ? 15 : 20) ? "value" : "chipBold";
}

function convertAmount(
  amount: string,
  { source, target }: CurrencyPair,
  sourceSide: RateSide,
): string {
  return convertCurrency({
    amount,
    sellRate: source[sourceSide],
    buyRate: target[OPPOSITE_SIDES[sourceSide]],
  });
}

interface ConverterCardProps {
  pair: CurrencyPair;
  currencies: Currency[];
  onChangePair: (pair: CurrencyPair) => void;
}

export function ConverterCard(props: ConverterCardProps): ReactElement {
  const { pair, onChangePair } = props;
  const isLargeText = useIsLargeText();
  const [amountText, setAmountText] = useState("1");
  const amount = parseAmount(amountText);
  const errorKind = findAmountError(amountText);
  const error =
    errorKind &&
    translate(`services.currency.errors.${errorKind}`, {
      maxDigitCount: MAX_DIGIT_COUNT,
    });
  const result = amount && convertAmount(amount, pair, "sell");
  const magnitude = result && describeMagnitude(result, pair.target);
  const amountLabel = translate("services.currency.amount");

  function getCaption(): string {
    if (error) return translate("services.currency.correctAmount");
    if (!result) return translate("services.currency.enterAmount");
    return describeRatesUsed(pair, "sell");
  }

  return (
    <Card className="p-3">
      <View
        className={cx(
          "gap-x-2 rounded-control border px-3.5 pt-1.5",
          isLargeText ? "items-start pb-6" : "flex-row items-center pb-1.5",
          error ? "border-on-red" : "border-control-border",
        )}
      >
        <View className={isLargeText ? "self-stretch" : "flex-1"}>
          <Text aria-hidden variant="caption" color="muted">
            {amountLabel}
          </Text>
          <TextInput
            label={amountLabel}
            variant={
              !isLargeText && amountText.length > MAX_LARGE_AMOUNT_LENGTH
                ? "bodyBold"
                : "value"
            }
            inputMode="decimal"
            isLeftToRight
            selectTextOnFocus
            accessibilityHint={error ?? undefined}
            value={amountText}
            onChangeText={setAmountText}
            className="-mb-1 -mt-2 min-h-11 p-0"
          />
        </View>
        <CurrencyPicker side="source" {...props} />
      </View>
      <IconButton
        icon="arrow-down-up"
        variant="tonal"
        label={translate("services.currency.swap")}
        onPress={() => onChangePair(swapPair(pair))}
        className="z-10 -my-[17px] self-center border-[3px] border-surface"
      />
      <View className="rounded-control bg-green-container px-3.5 pb-2.5 pt-3.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text
            selectable
            aria-live="polite"
            variant={getResultVariant(result?.length ?? 0, isLargeText)}
            color="on-green"
            className="max-w-full shrink"
          >
            {result ?? "–"}
          </Text>
          <CurrencyPicker side="target" {...props} />
        </View>
        <Text variant="chip" color="on-green">
          {magnitude ? (
            <Span variant="chipBold" color="on-green">{`${magnitude} · `}</Span>
          ) : null}
          {getCaption()}
        </Text>
      </View>
      {error ? (
        <View className="px-3.5 pt-2">
          <FieldError message={error} />
        </View>
      ) : null}
      {amount ? (
        <Text variant="caption" color="muted" className="px-3.5 pt-2">
          <Span variant="captionBold" color="subtle">
            {convertAmount(amount, pair, "buy")}
          </Span>
          {` ${getUnitName(pair.target)} ${describeRatesUsed(pair, "buy")}`}
        </Text>
      ) : null}
    </Card>
  );
}
