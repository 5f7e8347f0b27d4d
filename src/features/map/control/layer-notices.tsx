import { cx } from "class-variance-authority";
import { memo, type ReactElement, useState } from "react";
import { View } from "react-native";

import type { FailureKind } from "@/api/api-error";
import type { ControlLayer } from "@/api/resources/control-layer";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useCurrentTime } from "@/hooks/use-current-time";
import type { QueryState } from "@/hooks/use-resource";
import { formatDate } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { DAY_MS } from "@/lib/durations";
import { useIsLargeText } from "@/theme/theme-provider";

/** The notices and the legend share a small screen with the map, and never scroll away. */
export const MAX_FONT_SCALE = 1.2;

const MAX_AGE_DAYS = 7;

function describeDate(updatedAt: string, failure: FailureKind | null): string {
  const date = formatDate(updatedAt);
  if (!failure) return translate("map.control.updatedAt", { date });
  // Non-breaking spaces keep the date on one line.
  return translate(
    failure === "connection" ? "status.offlineBanner" : "status.serverBanner",
    { time: date.replaceAll(" ", "\u00A0") },
  );
}

/** It also reports a failed refresh, because the time of a request would read as the map's date. */
export function LayerDate({
  layer: { updatedAt, sourceAr },
  state: { failure, isFetching, retry },
}: {
  layer: ControlLayer;
  state: QueryState<unknown>;
}): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={cx(
        "max-w-full flex-row items-center rounded-control border border-border pe-3",
        failure ? "bg-amber-container" : "bg-surface",
      )}
    >
      <IconButton
        icon="refresh-cw"
        color={failure ? "on-amber" : "primary"}
        label={translate(failure ? "common.retry" : "map.control.refresh")}
        isDisabled={isFetching}
        onPress={retry}
      />
      <View accessible aria-live="polite" className="shrink py-1">
        <Text
          variant={failure || isLargeText ? "tabBold" : "chipBold"}
          color={failure ? "on-amber" : "foreground"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {describeDate(updatedAt, failure)}
        </Text>
        {sourceAr && !failure && (
          <Text
            variant="tab"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {translate("map.control.source", { source: sourceAr })}
          </Text>
        )}
      </View>
    </View>
  );
}

export const StaleWarning = memo(function StaleWarning({
  updatedAt,
}: {
  updatedAt: string;
}): ReactElement | null {
  const ageDays = (useCurrentTime() - Date.parse(updatedAt)) / DAY_MS;
  if (ageDays <= MAX_AGE_DAYS) return null;

  const duration = translate("time.days", { count: Math.floor(ageDays) });
  return (
    <View role="alert" className="bg-red-container px-4 py-1">
      <Text
        variant="tabBold"
        color="on-red"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {translate("map.control.stale", { duration })}
      </Text>
    </View>
  );
});

/** One line, which opens the full text. */
export const Disclaimer = memo(function Disclaimer({
  source,
}: {
  source: string | undefined;
}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = translate("map.control.disclaimerTitle");

  return (
    <>
      <Touchable
        label={title}
        onPress={() => setIsSheetOpen(true)}
        className="flex-row items-center gap-2 rounded-control bg-amber-container px-3"
      >
        <Icon icon="triangle-alert" color="on-amber" size={16} />
        <Text
          variant="tabBold"
          color="on-amber"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="flex-1"
        >
          {title}
        </Text>
        <Icon icon="chevron-left" color="on-amber" size={16} />
      </Touchable>
      {isSheetOpen && (
        <BottomSheet
          title={translate("map.control.aboutTitle")}
          onClose={() => setIsSheetOpen(false)}
        >
          <Notice
            icon="triangle-alert"
            accent="amber"
            title={title}
            message={translate("map.control.disclaimerMessage")}
          />
          <Text color="subtle" className="px-1">
            {translate("map.control.accuracy")}
          </Text>
          {source && (
            <Text color="subtle" className="px-1">
              {translate("map.control.source", { source })}
            </Text>
          )}
          <Text variant="caption" color="muted" className="px-1">
            {translate("map.control.credits")}
          </Text>
        </BottomSheet>
      )}
    </>
  );
});
