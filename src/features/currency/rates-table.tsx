import type { ReactElement } from "react";
import { View } from "react-native";

import { type CurrencyRate, isRateStale } from "@/api/resources/rates";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useCurrentTime } from "@/hooks/use-current-time";
import { formatDecimal } from "@/i18n/format-number";
import { formatElapsedTime } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";

const RATE_COLUMN_CLASS = "min-w-14";

interface RateRowProps {
  rate: CurrencyRate;
  /** Set when the rate is stale and older than the table's update time. */
  age?: string;
  isSelected: boolean;
  onPress: () => void;
}

function RateRow({
  rate,
  age,
  isSelected,
  onPress,
}: RateRowProps): ReactElement {
  const buy = formatDecimal(rate.buy);
  const sell = formatDecimal(rate.sell);
  const label = translate("services.currency.rateRow", {
    name: rate.nameAr,
    buy,
    sell,
  });

  return (
    <Touchable
      label={age ? `${label}، ${age}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-2 px-3.5 py-3"
    >
      <View
        className={`min-w-11 rounded-lg px-1 py-1 ${isSelected ? "bg-primary" : "bg-slate-container"}`}
      >
        <Text
          variant="captionBold"
          color={isSelected ? "on-primary" : "on-slate"}
          align="center"
        >
          {rate.code}
        </Text>
      </View>
      <View className="flex-1 ps-1">
        <Text variant="bodyBold" color={isSelected ? "primary" : "foreground"}>
          {rate.nameAr}
        </Text>
        {age ? (
          <Text variant="caption" color="on-amber">
            {age}
          </Text>
        ) : null}
      </View>
      <Text align="end" className={RATE_COLUMN_CLASS}>
        {buy}
      </Text>
      <Text variant="bodyBold" align="end" className={RATE_COLUMN_CLASS}>
        {sell}
      </Text>
    </Touchable>
  );
}

interface RatesTableProps {
  rates: CurrencyRate[];
  marketLabel?: string;
  selectedCode: string;
  onSelect: (rate: CurrencyRate) => void;
}

export function RatesTable({
  rates,
  marketLabel,
  selectedCode,
  onSelect,
}: RatesTableProps): ReactElement {
  const now = useCurrentTime();
  const formatAge = (instant: string | number): string =>
    translate("services.currency.updated", {
      time: formatElapsedTime(instant, now),
    });
  const tableAge = formatAge(
    Math.max(...rates.map((rate) => Date.parse(rate.updatedAt))),
  );

  return (
    <>
      <View className="flex-row items-end gap-2 px-3.5 pt-1">
        <Text variant="caption" color="muted" className="flex-1">
          {marketLabel ? `${marketLabel} · ${tableAge}` : tableAge}
        </Text>
        {(["buy", "sell"] as const).map((column) => (
          <Text
            key={column}
            variant="caption"
            color="muted"
            align="end"
            className={RATE_COLUMN_CLASS}
          >
            {translate(`services.currency.${column}`)}
          </Text>
        ))}
      </View>
      <RowGroup>
        {rates.map((rate) => {
          const age = formatAge(rate.updatedAt);
          return (
            <RateRow
              key={rate.code}
              rate={rate}
              age={isRateStale(rate, now) && age !== tableAge ? age : undefined}
              isSelected={rate.code === selectedCode}
              onPress={() => onSelect(rate)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
