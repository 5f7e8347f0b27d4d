import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useRef, useState } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { type CurrencyRate, isRateStale } from "@/api/resources/rates";
import { FormScrollView } from "@/components/layout/form-scroll-view";
import { Footnote } from "@/components/ui/footnote";
import { Notice } from "@/components/ui/notice";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useIsMotionReduced } from "@/hooks/use-is-motion-reduced";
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
  marketLabel?: string;
  onRefresh: () => Promise<unknown>;
}

export function CurrencyContent({
  rates,
  marketLabel,
  onRefresh,
}: CurrencyContentProps): ReactElement {
  const now = useCurrentTime();
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [selectedPair, setSelectedPair] = useState<CurrencyPair | null>(null);
  const pair = resolvePair(selectedPair, rates);
  const foreignSide = getForeignSide(pair);
  const staleRate = rates.find(
    (rate) =>
      (rate === pair.source || rate === pair.target) && isRateStale(rate, now),
  );

  function selectRate(rate: CurrencyRate): void {
    setSelectedPair(selectCurrency(pair, foreignSide, rate));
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
          icon={TriangleAlert}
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
        onChangePair={setSelectedPair}
      />
      <RatesTable
        rates={rates}
        marketLabel={marketLabel}
        selectedCode={pair[foreignSide].code}
        onSelect={selectRate}
      />
      <Footnote>{translate("services.currency.footnote")}</Footnote>
    </FormScrollView>
  );
}
