import { type ReactElement, useCallback, useMemo, useState } from "react";

import { OfflineBanner } from "@/components/layout/offline-banner";
import { Screen } from "@/components/layout/screen";
import { ScreenScrollView } from "@/components/layout/screen-scroll-view";
import { TabHeader } from "@/components/layout/tab-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { translate } from "@/i18n/translate";
import type { RegionKind } from "@/regions/regions";

import { loadMapArea } from "./canvas/map-area";
import { NewsMapCard } from "./news/news-map-card";
import { RegionList } from "./news/region-list";
import { SUDAN_CODE, useArticleCounts } from "./news/use-article-counts";
import { useRegionSelection } from "./use-region-selection";

const REGION_KINDS: RegionKind[] = ["state", "country"];

/** The shapes are bundled, so the map needs neither a network nor a cache. */
export function MapScreen(): ReactElement {
  const [kind, setKind] = useState<RegionKind>("state");
  const area = useMemo(() => loadMapArea(kind), [kind]);
  const { counts, state } = useArticleCounts(kind);
  const { selectedCode, openRegion } = useRegionSelection(kind);

  const selectRegion = useCallback(
    (code: string) =>
      code === SUDAN_CODE ? setKind("state") : openRegion(code),
    [openRegion],
  );

  return (
    <Screen>
      <TabHeader
        title={translate("map.title")}
        subtitle={translate(`map.${kind}.subtitle`)}
      />
      {counts && <OfflineBanner state={state} />}
      <ScreenScrollView>
        <SegmentedControl
          options={REGION_KINDS.map((value) => ({
            value,
            label: translate(`map.${value}.mode`),
          }))}
          selectedValue={kind}
          onSelect={setKind}
        />
        <NewsMapCard
          kind={kind}
          area={area}
          counts={counts}
          selectedCode={selectedCode}
          onSelect={selectRegion}
        />
        <RegionList
          kind={kind}
          shapes={area.shapes}
          counts={counts}
          selectedCode={selectedCode}
          onSelect={openRegion}
        />
      </ScreenScrollView>
    </Screen>
  );
}
