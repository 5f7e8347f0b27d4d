import { cx } from "class-variance-authority";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { Fragment, type ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Text } from "@/components/ui/text";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useRuntime } from "@/hooks/use-runtime";
import { formatByteSize } from "@/i18n/format-byte-size";
import { formatClockTime, formatInstant } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { sumIndexBytes } from "@/stores/articles/stored-article";
import { useIsLargeText } from "@/theme/theme-provider";

function describeDownloadDay(downloadedAt: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, downloadedAt);
  if (dayCount <= 0) return translate("download.downloadedToday");
  return translate("download.downloadedOn", {
    day:
      dayCount === 1
        ? translate("time.yesterday")
        : formatInstant(downloadedAt, "d MMMM"),
  });
}

/** The number, time and size of a complete download. */
export function DownloadFigures(): ReactElement {
  const { articles, availableFeatures, offlineDownload } = useRuntime();
  const index = useStore(articles.state, ({ downloaded }) => downloaded);
  const { downloadedAt = 0 } = useStore(offlineDownload.record);
  const now = useCurrentTime();
  const isLargeText = useIsLargeText();

  const figures = [
    [
      translate("download.articleCount", { count: index?.size ?? 0 }),
      translate(
        availableFeatures.rates
          ? "download.withServices"
          : "download.withColumns",
      ),
    ],
    [formatClockTime(downloadedAt), describeDownloadDay(downloadedAt, now)],
    formatByteSize(sumIndexBytes(index?.values() ?? [])).split(" "),
  ];

  return (
    <View className={cx(!isLargeText && "flex-row gap-3")}>
      {figures.map(([value, caption], figureIndex) => (
        <Fragment key={figureIndex}>
          {figureIndex > 0 && !isLargeText && (
            <View className="w-px bg-on-blue opacity-20" />
          )}
          <View
            accessible
            className={
              isLargeText
                ? "flex-row flex-wrap items-baseline gap-x-2"
                : "shrink grow"
            }
          >
            <Text variant="value" color="on-blue">
              {value}
            </Text>
            <Text variant="caption" color="on-blue">
              {caption}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}
