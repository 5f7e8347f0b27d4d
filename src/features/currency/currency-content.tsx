import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useState } from "react";

import { type CurrencyRate, isRateStale } from "@/api/resources/rates";
import { FormScrollView } from "@/components/layout/form-scroll-view";
import { Footnote } from "@/components/ui/footnote";
import { Notice } from "@/components/ui/notice";
import { useCurrentTime } from "@/hooks/use-current-time";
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
}

export function CurrencyContent({
  rates,
  marketLabel,
}: CurrencyContentProps): ReactElement {
  const now = useCurrentTime();
  const [selectedPair, setSelectedPair] = useState<CurrencyPair | null>(null);
  const pair = resolvePair(selectedPair, rates);
  const foreignSide = getForeignSide(pair);
  const staleRate = rates.find(
    (rate) =>
      (rate === pair.source || rate === pair.target) && isRateStale(rate, now),
  );

  return (
    <FormScrollView keyboardClearance={KEYBOARD_CLEARANCE}>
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
        onSelect={(rate) =>
          setSelectedPair(selectCurrency(pair, foreignSide, rate))
        }
      />
      <Footnote>{translate("services.currency.footnote")}</Footnote>
    </FormScrollView>
  );
}
