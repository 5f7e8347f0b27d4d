import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";

import type { RegionKind } from "@/regions/regions";

interface RegionSelection {
  selectedCode: string | undefined;
  /** Highlights the region and opens its articles. */
  openRegion: (code: string) => void;
}

export function useRegionSelection(kind: RegionKind): RegionSelection {
  const navigation = useNavigation();
  // State and country codes collide, so each kind has its own selection.
  const [codes, setCodes] = useState<Partial<Record<RegionKind, string>>>({});

  const openRegion = useCallback(
    (code: string) => {
      setCodes({ [kind]: code });
      navigation.navigate("RegionArticles", { kind, code });
    },
    [kind, navigation],
  );
  return { selectedCode: codes[kind], openRegion };
}
