import { type ReactElement, useRef } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import {
  type CurrencyRate,
  isRateStale,
  type RateTable,
} from "@/api/resources/rates";
import { FormScrollView } from "@/components/layout/form-scroll-view";
import { Footnote } from "@/components/ui/footnote";
import { Notice } from "@/components/ui/notice";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useIsMotionReduced } from "@/hooks/use-is-motion-reduced";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import { formatUpdateTime } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";

import { ConverterCard } from "./converter-card";
import {
  type CurrencyPair,
  getForeignSide,
  resolvePair,
  selectCurrency,
  SUDANESE_POUND,
} from "./currency-pair";
import { RatesTable } from "./rates-table";

// The swap button and a result that has wrapped.
const KEYBOARD_CLEARANCE = 200;

interface CurrencyContentProps {
  /** At least one rate, and none for SDG. */
  rates: CurrencyRate[];
  table: RateTable;
  onRefresh: () => Promise<unknown>;
}

export function CurrencyContent({
  rates,
  table: { marketLabelAr, previous },
  onRefresh,
}: CurrencyContentProps): ReactElement {
  const now = useCurrentTime();
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const updateSettings = useUpdateSettings();
  const pair = resolvePair(
    useSetting("sourceCurrencyCode"),
    useSetting("targetCurrencyCode"),
    rates,
  );
  const foreignSide = getForeignSide(pair);
  const staleRate = rates.find(
    (rate) =>
      (rate === pair.source || rate === pair.target) && isRateStale(rate, now),
  );

  function storePair({ source, target }: CurrencyPair): void {
    updateSettings({
      sourceCurrencyCode: source.code,
      targetCurrencyCode: target.code,
    });
  }

  function selectRate(rate: CurrencyRate): void {
    storePair(selectCurrency(pair, foreignSide, rate));
    scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  return (
    <FormScrollView
      ref={scrollRef}
      onRefresh={onRefresh}
      keyboardClearance={KEYBOARD_CLEARANCE}
    >
      {staleRate && (
        <Notice
          icon="triangle-alert"
          accent="amber"
          title={translate("services.currency.staleTitle")}
          message={translate("services.currency.staleMessage", {
            time: formatUpdateTime(staleRate.updatedAt, now),
          })}
        />
      )}
      <ConverterCard
        pair={pair}
        currencies={[SUDANESE_POUND, ...rates]}
        onChangePair={storePair}
      />
      <RatesTable
        rates={rates}
        previous={previous}
        marketLabel={marketLabelAr}
        selectedCode={pair[foreignSide].code}
        onSelect={selectRate}
      />
      {previous && (
        <Footnote>
          {translate("services.currency.changeFootnote", {
            time: formatUpdateTime(previous.updatedAt, now),
          })}
        </Footnote>
      )}
      <Footnote>{translate("services.currency.footnote")}</Footnote>
    </FormScrollView>
  );
}
