import { type CurrencyRate, getLatestUpdateTime } from "@/api/resources/rates";
import { formatDecimal } from "@/i18n/format-number";
import { formatClockTime, formatDate } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { isolateLeftToRight } from "@/lib/bidi";
import type { ColorToken } from "@/theme/colors";

const MIN_SHOWN_PERCENT = 0.1;

interface RateChange {
  text: string;
  /** What a screen reader announces instead of the arrow. */
  label: string;
  color: ColorToken;
}

export function describeChange(previousSell: string, sell: string): RateChange {
  const percent = (Number(sell) / Number(previousSell) - 1) * 100;
  if (percent === 0) {
    const text = translate("services.currency.unchanged");
    return { text, label: text, color: "muted" };
  }

  const roundedPercent = Math.abs(percent).toFixed(1);
  const size =
    Number(roundedPercent) === 0
      ? `<${MIN_SHOWN_PERCENT}%`
      : `${roundedPercent}%`;
  const hasRisen = percent > 0;
  return {
    text: isolateLeftToRight(`${size} ${hasRisen ? "↑" : "↓"}`),
    label: translate(`services.currency.${hasRisen ? "rose" : "fell"}`, {
      size,
    }),
    // A rise is a fall of the pound, so it is not green.
    color: hasRisen ? "on-orange" : "on-teal",
  };
}

/** The table as lines of plain text. A rate from an earlier day has its date. */
export function buildRatesMessage(
  rates: CurrencyRate[],
  marketLabel?: string,
): string[] {
  const updatedAt = getLatestUpdateTime(rates);
  const tableDate = formatDate(updatedAt);
  const title = translate("services.currency.shareTitle");

  return [
    marketLabel ? `${title} – ${marketLabel}` : title,
    `${tableDate}، ${formatClockTime(updatedAt)}`,
    "",
    ...rates.map((rate) => {
      const line = translate("services.currency.shareRow", {
        name: rate.nameAr,
        buy: formatDecimal(rate.buy),
        sell: formatDecimal(rate.sell),
      });
      const date = formatDate(rate.updatedAt);
      return date === tableDate ? line : `${line} (${date})`;
    }),
    "",
    translate("services.source", { name: translate("common.appName") }),
  ];
}
