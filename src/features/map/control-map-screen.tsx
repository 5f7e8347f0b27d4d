import { memo, type ReactElement, useState } from "react";
import { useWindowDimensions } from "react-native";

import { controlLayerResource } from "@/api/resources/control-layer";
import { MessageView } from "@/components/layout/message-view";
import { QueryStateView } from "@/components/layout/query-state-view";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useResource } from "@/hooks/use-resource";
import { translate } from "@/i18n/translate";

import {
  ControlLayerView,
  type ControlView,
} from "./control/control-layer-view";

const VIEWS = [
  { value: "map", icon: "map" },
  { value: "list", icon: "list" },
] as const;

/** A narrower window drops the icons and fixes the title's size, to keep one line. */
const MIN_REGULAR_WINDOW_WIDTH = 375;
const NARROW_TITLE_STYLE = { fontSize: 17, lineHeight: 28 };

const SKELETON = (
  <>
    <Skeleton className="h-96 shrink rounded-card" />
    <Skeleton className="h-11 rounded-control" />
  </>
);

const ControlHeader = memo(function ControlHeader({
  view,
  onViewChange,
}: {
  /** Undefined while there is no layer. */
  view: ControlView | undefined;
  onViewChange: (view: ControlView) => void;
}): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  return (
    <ScreenHeader>
      <Text
        role="heading"
        variant="sectionTitle"
        className="flex-1"
        style={isNarrow ? NARROW_TITLE_STYLE : undefined}
      >
        {translate("map.control.title")}
      </Text>
      {view && (
        <SegmentedControl
          isCompact
          options={VIEWS.map(({ value, icon }) => ({
            value,
            label: translate(`map.control.views.${value}`),
            icon: isNarrow ? undefined : icon,
          }))}
          selectedValue={view}
          onSelect={onViewChange}
        />
      )}
    </ScreenHeader>
  );
});

export function ControlMapScreen(): ReactElement {
  const state = useResource(controlLayerResource);
  const [view, setView] = useState<ControlView>("map");
  const layer = state.data;

  return (
    <Screen>
      <ControlHeader view={layer ? view : undefined} onViewChange={setView} />
      {layer ? (
        <ControlLayerView layer={layer} state={state} view={view} />
      ) : (
        <QueryStateView state={state} skeleton={SKELETON}>
          {() => (
            <MessageView
              icon="layers"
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
