import type { ReactElement } from "react";
import { View } from "react-native";

import {
  type CurrencyRate,
  getLatestUpdateTime,
  isRateStale,
  type RateTable,
} from "@/api/resources/rates";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useCurrentTime } from "@/hooks/use-current-time";
import { formatElapsedTime } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { useIsLargeText } from "@/theme/theme-provider";

import { RATE_COLUMN_CLASS, RateRow } from "./rate-row";

interface RatesTableProps {
  rates: CurrencyRate[];
  previous: RateTable["previous"];
  marketLabel?: string;
  selectedCode: string;
  onSelect: (rate: CurrencyRate) => void;
}

export function RatesTable({
  rates,
  previous,
  marketLabel,
  selectedCode,
  onSelect,
}: RatesTableProps): ReactElement {
  const now = useCurrentTime();
  const isLargeText = useIsLargeText();
  const formatAge = (instant: string): string =>
    translate("services.currency.updated", {
      time: formatElapsedTime(instant, now),
    });
  const tableAge = formatAge(getLatestUpdateTime(rates));
  const columns = previous
    ? (["buy", "sell", "change"] as const)
    : (["buy", "sell"] as const);

  function describeAge(rate: CurrencyRate): string | undefined {
    if (!isRateStale(rate, now)) return undefined;
    const age = formatAge(rate.updatedAt);
    return age === tableAge ? undefined : age;
  }

  return (
    <>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-1">
        <Text role="heading" variant="sectionTitle">
          {marketLabel ?? translate("services.currency.tableTitle")}
        </Text>
        <Text variant="caption" color="muted">
          {tableAge}
        </Text>
      </View>
      <Card>
        {!isLargeText && (
          <View aria-hidden className="flex-row gap-1 px-3.5 py-1.5">
            <Text variant="caption" color="muted" className="flex-1">
              {translate("services.currency.currency")}
            </Text>
            {columns.map((column) => (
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
        )}
        {rates.map((rate, index) => (
          <RateRow
            key={rate.code}
            rate={rate}
            previousSell={previous && (previous.sellByCode[rate.code] ?? null)}
            age={describeAge(rate)}
            isSelected={rate.code === selectedCode}
            hasTopBorder={index > 0 || !isLargeText}
            onSelect={onSelect}
          />
        ))}
      </Card>
    </>
  );
}
