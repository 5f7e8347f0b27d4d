import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, useCallback, useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { OfflineBanner } from "@/components/layout/offline-banner";
import { Screen } from "@/components/layout/screen";
import { ScreenScrollView } from "@/components/layout/screen-scroll-view";
import { TabHeader } from "@/components/layout/tab-header";
import { Button } from "@/components/ui/button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";
import type { RegionKind } from "@/regions/regions";

import { NewsMapCard } from "./news/news-map-card";
import { RegionList } from "./news/region-list";
import { loadRegionMap } from "./news/region-map";
import { SUDAN_CODE, useArticleCounts } from "./news/use-article-counts";

const REGION_KINDS: RegionKind[] = ["state", "country"];

/** The height beyond its width that a window needs for a square map and its footer. */
const MIN_SPARE_HEIGHT = 410;
const MIN_ICON_WINDOW_WIDTH = 360;

interface KindProps {
  kind: RegionKind;
  onKindChange: (kind: RegionKind) => void;
}

function ControlMapButton(): ReactElement {
  const navigation = useNavigation();
  const hasIcon = useWindowDimensions().width >= MIN_ICON_WINDOW_WIDTH;
  return (
    <Button
      variant="tonal"
      size="compact"
      icon={hasIcon ? "layers" : undefined}
      label={translate("map.control.title")}
      onPress={() => navigation.navigate("ControlMap")}
    />
  );
}

// One element, so that memoised parents see an unchanged prop.
const CONTROL_MAP_BUTTON = <ControlMapButton />;

const Toolbar = memo(function Toolbar({
  kind,
  onKindChange,
  hasControlMapButton,
}: KindProps & { hasControlMapButton: boolean }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="min-w-36 flex-1">
        <SegmentedControl
          options={REGION_KINDS.map((value) => ({
            value,
            label: translate(`map.${value}.mode`),
          }))}
          selectedValue={kind}
          onSelect={onKindChange}
        />
      </View>
      {hasControlMapButton && CONTROL_MAP_BUTTON}
    </View>
  );
});

/** It renders for each state of the counts' request, so its children are memoised. */
function MapContent({ kind, onKindChange }: KindProps): ReactElement {
  const navigation = useNavigation();
  const hasControlMap = useRuntime().availableFeatures.controlMap;
  const { width, height } = useWindowDimensions();
  // In a short window the tab bar would cover a button under the map.
  const isCompact = height - width < MIN_SPARE_HEIGHT;
  const regionMap = useMemo(() => loadRegionMap(kind), [kind]);
  const { counts, state } = useArticleCounts(kind);
  // State and country codes collide, so the selection is keyed by kind.
  const [selection, setSelection] = useState<
    Partial<Record<RegionKind, string>>
  >({});

  const openRegion = useCallback(
    (code: string) => {
      if (code === SUDAN_CODE) return onKindChange("state");
      setSelection({ [kind]: code });
      navigation.navigate("RegionArticles", { kind, code });
    },
    [kind, navigation, onKindChange],
  );

  return (
    <>
      {counts && state.failure && <OfflineBanner state={state} />}
      <ScreenScrollView onRefresh={state.refresh}>
        <Toolbar
          kind={kind}
          onKindChange={onKindChange}
          hasControlMapButton={hasControlMap && isCompact}
        />
        <NewsMapCard
          kind={kind}
          regionMap={regionMap}
          counts={counts}
          selectedCode={selection[kind]}
          isCompact={isCompact}
          action={hasControlMap && !isCompact && CONTROL_MAP_BUTTON}
          onSelect={openRegion}
        />
        <RegionList
          kind={kind}
          shapes={regionMap.shapes}
          counts={counts}
          onSelect={openRegion}
        />
      </ScreenScrollView>
    </>
  );
}

/** The shapes are bundled, so the map needs neither a network nor a cache. */
export function MapScreen(): ReactElement {
  const [kind, setKind] = useState<RegionKind>("state");
  return (
    <Screen>
      <TabHeader
        title={translate("map.title")}
        subtitle={translate(`map.${kind}.subtitle`)}
      />
      <MapContent kind={kind} onKindChange={setKind} />
    </Screen>
  );
}
