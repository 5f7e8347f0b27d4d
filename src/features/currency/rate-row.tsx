import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { CurrencyRate } from "@/api/resources/rates";
import { Span } from "@/components/ui/span";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatDecimal } from "@/i18n/format-number";
import { translate } from "@/i18n/translate";
import { useIsLargeText } from "@/theme/theme-provider";

import { describeChange } from "./describe-rates";

export const RATE_COLUMN_CLASS = "min-w-[17%]";

interface RateRowProps {
  rate: CurrencyRate;
  /** Undefined without earlier rates, and null if they lack this currency. */
  previousSell: string | null | undefined;
  /** Set when the rate is stale and older than the table's update time. */
  age?: string;
  isSelected: boolean;
  hasTopBorder: boolean;
  onSelect: (rate: CurrencyRate) => void;
}

function LabelledRate({
  name,
  value,
}: {
  name: "buy" | "sell";
  value: string;
}): ReactElement {
  return (
    <Text variant={name === "sell" ? "bodyBold" : "body"}>
      <Span variant="caption" color="muted">
        {`${translate(`services.currency.${name}`)} `}
      </Span>
      {value}
    </Text>
  );
}

export function RateRow({
  rate,
  previousSell,
  age,
  isSelected,
  hasTopBorder,
  onSelect,
}: RateRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const buy = formatDecimal(rate.buy);
  const sell = formatDecimal(rate.sell);
  const change = previousSell ? describeChange(previousSell, rate.sell) : null;
  const label = translate("services.currency.rateRow", {
    name: rate.nameAr,
    buy,
    sell,
  });

  const nameCell = (
    <Text
      variant="bodyBold"
      color={isSelected ? "primary" : "foreground"}
      className="flex-1"
    >
      {rate.nameAr}
      {age ? (
        <Span variant="caption" color="on-amber">{`\n${age}`}</Span>
      ) : null}
    </Text>
  );
  const changeCell = previousSell !== undefined && (
    <Text
      variant={change?.color === "muted" ? "caption" : "captionBold"}
      color={change?.color}
      align="end"
      className={RATE_COLUMN_CLASS}
    >
      {change?.text}
    </Text>
  );

  return (
    <Touchable
      label={[label, change?.label, age].filter(Boolean).join("، ")}
      aria-selected={isSelected}
      onPress={() => onSelect(rate)}
      className={cx(
        "gap-x-1 border-border px-3.5 py-2",
        hasTopBorder && "border-t",
        !isLargeText && "flex-row items-center",
      )}
    >
      {isLargeText ? (
        <>
          <View className="flex-row items-center gap-2">
            {nameCell}
            {changeCell}
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <LabelledRate name="buy" value={buy} />
            <LabelledRate name="sell" value={sell} />
          </View>
        </>
      ) : (
        <>
          <Text
            variant="captionBold"
            color={isSelected ? "on-primary" : "on-slate"}
            align="center"
            className={cx(
              "me-1.5 min-w-11 overflow-hidden rounded-lg px-1 py-0.5",
              isSelected ? "bg-primary" : "bg-slate-container",
            )}
          >
            {rate.code}
          </Text>
          {nameCell}
          <Text color="subtle" align="end" className={RATE_COLUMN_CLASS}>
            {buy}
          </Text>
          <Text variant="bodyBold" align="end" className={RATE_COLUMN_CLASS}>
            {sell}
          </Text>
          {changeCell}
        </>
      )}
    </Touchable>
  );
}
