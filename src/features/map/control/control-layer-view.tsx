import Clock from "lucide-react-native/icons/clock";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";

import type { ControlLayer } from "@/api/resources/control-layer";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useCurrentTime } from "@/hooks/use-current-time";
import { formatDate } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { DAY_MS } from "@/lib/durations";

import { SUDAN_AREA } from "../canvas/map-area";
import { MapCanvas } from "../canvas/map-canvas";
import { useRegionSelection } from "../use-region-selection";
import { ControlDrawing } from "./control-drawing";
import { ControlLegend } from "./control-legend";
import { projectZones } from "./project-zones";

const MAX_AGE_DAYS = 7;

function StaleWarning({
  updatedAt,
}: {
  updatedAt: string;
}): ReactElement | null {
  const ageDays = (useCurrentTime() - Date.parse(updatedAt)) / DAY_MS;
  if (ageDays <= MAX_AGE_DAYS) return null;

  const duration = translate("time.days", { count: Math.floor(ageDays) });
  return (
    <Notice
      icon={ClockAlert}
      accent="red"
      title={translate("map.control.staleTitle", { duration })}
      message={translate("map.control.staleMessage")}
    />
  );
}

export function ControlLayerView({
  layer,
}: {
  layer: ControlLayer;
}): ReactElement {
  const { updatedAt, sourceAr, parties } = layer;
  const zoneGroups = useMemo(() => projectZones(layer), [layer]);
  const { selectedCode, openRegion } = useRegionSelection("state");

  return (
    <>
      <StaleWarning updatedAt={updatedAt} />
      <Card>
        <View className="flex-row flex-wrap items-center gap-x-2 border-b border-border px-3.5 py-2.5">
          <Icon icon={Clock} color="primary" size={16} />
          <Text variant="bodyBold" className="grow">
            {translate("map.control.updatedAt", {
              date: formatDate(updatedAt),
            })}
          </Text>
          {sourceAr && (
            <Text variant="caption" color="muted" className="shrink">
              {translate("map.control.source", { source: sourceAr })}
            </Text>
          )}
        </View>
        <MapCanvas
          area={SUDAN_AREA}
          label={translate("map.control.mapLabel")}
          renderDrawing={(frame) => (
            <ControlDrawing
              parties={parties}
              zoneGroups={zoneGroups}
              frame={frame}
            />
          )}
          selectedCode={selectedCode}
          onSelect={openRegion}
        />
        <ControlLegend parties={parties} />
      </Card>
      <Notice
        icon={TriangleAlert}
        accent="amber"
        title={translate("map.control.disclaimerTitle")}
        message={translate("map.control.disclaimerMessage")}
      />
    </>
  );
}
