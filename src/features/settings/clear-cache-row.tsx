import { type ReactElement, useState } from "react";

import { ListRow } from "@/components/ui/list-row";
import { useShowToast } from "@/hooks/use-show-toast";
import { formatByteSize } from "@/i18n/format-byte-size";
import { translate } from "@/i18n/translate";

import { useCache } from "./use-cache";

function describeCacheSize(byteCount: number | null): string {
  if (byteCount === null) return translate("settings.cache.measuring");
  if (byteCount === 0) return translate("settings.cache.empty");
  return formatByteSize(byteCount);
}

export function ClearCacheRow(): ReactElement {
  const { byteCount, clearCache } = useCache();
  const [isClearing, setIsClearing] = useState(false);
  const showToast = useShowToast();

  async function handlePress(): Promise<void> {
    setIsClearing(true);
    const isCleared = await clearCache();
    setIsClearing(false);
    showToast(
      translate(isCleared ? "settings.cache.done" : "settings.cache.failed"),
    );
  }

  return (
    <ListRow
      icon="hard-drive"
      accent="slate"
      title={translate("settings.cache.title")}
      subtitle={describeCacheSize(byteCount)}
      isDisabled={isClearing}
      onPress={handlePress}
    />
  );
}
