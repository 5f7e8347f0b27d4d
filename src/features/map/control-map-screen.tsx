import Layers from "lucide-react-native/icons/layers";
import List from "lucide-react-native/icons/list";
import MapIcon from "lucide-react-native/icons/map";
import { type ReactElement, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";

import { controlLayerResource } from "@/api/resources/control-layer";
import { MessageView } from "@/components/layout/message-view";
import { QueryStateView } from "@/components/layout/query-state-view";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Skeleton } from "@/components/ui/skeleton";
import { useResource } from "@/hooks/use-resource";
import { translate } from "@/i18n/translate";

import {
  ControlLayerView,
  type ControlView,
} from "./control/control-layer-view";

const VIEWS = [
  { value: "map", icon: MapIcon },
  { value: "list", icon: List },
] as const;

/** In a narrower window the icons would push the title onto two lines. */
const MIN_ICON_WINDOW_WIDTH = 375;

const SKELETON = (
  <>
    <Skeleton className="h-96 shrink rounded-card" />
    <Skeleton className="h-11 rounded-control" />
  </>
);

function ViewSwitch({
  view,
  onSelect,
}: {
  view: ControlView;
  onSelect: (view: ControlView) => void;
}): ReactElement {
  const hasIcons = useWindowDimensions().width >= MIN_ICON_WINDOW_WIDTH;
  return (
    <SegmentedControl
      isCompact
      options={VIEWS.map(({ value, icon }) => ({
        value,
        label: translate(`map.control.views.${value}`),
        icon: hasIcons ? icon : undefined,
      }))}
      selectedValue={view}
      onSelect={onSelect}
    />
  );
}

export function ControlMapScreen(): ReactElement {
  const state = useResource(controlLayerResource);
  const [view, setView] = useState<ControlView>("map");
  const layer = state.data;
  const hasLayer = Boolean(layer);
  const header = useMemo(
    () => (
      <ScreenHeader title={translate("map.control.title")}>
        {hasLayer && <ViewSwitch view={view} onSelect={setView} />}
      </ScreenHeader>
    ),
    [hasLayer, view],
  );

  return (
    <Screen>
      {header}
      {layer ? (
        <ControlLayerView layer={layer} state={state} view={view} />
      ) : (
        <QueryStateView state={state} skeleton={SKELETON}>
          {() => (
            <MessageView
              icon={Layers}
              title={translate("map.control.emptyTitle")}
              message={translate("map.control.emptyMessage")}
              action={{
                label: translate("map.control.refresh"),
                onPress: state.retry,
              }}
            />
          )}
        </QueryStateView>
      )}
    </Screen>
  );
}
