import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";
import { formatStateName, getRegionName } from "@/regions/regions";
import type { Town } from "@/regions/towns";

import { type PartyPaint, PartySwatch } from "./party-paint";
import type { ZoneGroup } from "./project-zones";
import { findPartyIndex, isNearControlLine, NO_PARTY } from "./zone-coverage";

/** map.control.inZone already contains this word. */
const AREAS_PREFIX = /^مناطق /;

interface ZoneStatusProps {
  town: Town;
  zoneGroups: ZoneGroup[];
  paints: PartyPaint[];
}

const ZoneStatus = memo(function ZoneStatus({
  town,
  zoneGroups,
  paints,
}: ZoneStatusProps): ReactElement {
  if (isNearControlLine(zoneGroups, town)) {
    return (
      <Text variant="tabBold" color="on-amber">
        {translate("map.control.nearLine")}
      </Text>
    );
  }

  const partyIndex = findPartyIndex(zoneGroups, town);
  const paint = paints.at(partyIndex)!;
  return (
    <View className="flex-row items-center gap-2">
      <PartySwatch paint={paint} />
      <Text variant="tabBold" className="flex-1">
        {partyIndex === NO_PARTY
          ? translate("map.control.noTownData")
          : translate("map.control.inZone", {
              party: paint.label.replace(AREAS_PREFIX, ""),
            })}
      </Text>
    </View>
  );
});

export function TownCard({
  onOpenState,
  onClose,
  ...statusProps
}: ZoneStatusProps & {
  onOpenState: (code: string) => void;
  onClose: () => void;
}): ReactElement {
  const { nameAr, stateCode } = statusProps.town;
  const stateName = getRegionName("state", stateCode)!;

  return (
    <View className="flex-row items-center rounded-card border border-border bg-surface py-2 ps-3.5">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View aria-live="polite" className="min-w-36 flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text role="heading" variant="chipBold">
              {nameAr}
            </Text>
            <Text variant="tab" color="muted">
              {formatStateName(stateName)}
            </Text>
          </View>
          <ZoneStatus {...statusProps} />
        </View>
        <Button
          variant="tonal"
          size="compact"
          label={translate("map.control.stateNews", { name: stateName })}
          onPress={() => onOpenState(stateCode)}
        />
      </View>
      <IconButton
        icon="x"
        label={translate("common.close")}
        onPress={onClose}
      />
    </View>
  );
}
