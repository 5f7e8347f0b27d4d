import Layers from "lucide-react-native/icons/layers";
import type { ReactElement } from "react";

import { controlLayerResource } from "@/api/resources/control-layer";
import { MessageView } from "@/components/layout/message-view";
import { QueryStateView } from "@/components/layout/query-state-view";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { ScreenScrollView } from "@/components/layout/screen-scroll-view";
import { useResource } from "@/hooks/use-resource";
import { translate } from "@/i18n/translate";

import { ControlLayerView } from "./control/control-layer-view";
import { ControlMapSkeleton } from "./control/control-map-skeleton";

export function ControlMapScreen(): ReactElement {
  const state = useResource(controlLayerResource);

  return (
    <Screen>
      <ScreenHeader title={translate("map.control.title")} />
      <QueryStateView state={state} skeleton={<ControlMapSkeleton />}>
        {(layer) =>
          layer ? (
            <ScreenScrollView onRefresh={state.refresh}>
              <ControlLayerView layer={layer} />
            </ScreenScrollView>
          ) : (
            <MessageView
              icon={Layers}
              title={translate("map.control.emptyTitle")}
              message={translate("map.control.emptyMessage")}
              action={{
                label: translate("map.control.refresh"),
                onPress: state.retry,
              }}
            />
          )
        }
      </QueryStateView>
    </Screen>
  );
}
