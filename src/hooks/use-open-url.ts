import { openURL } from "expo-linking";
import { useCallback } from "react";

import { translate } from "@/i18n/translate";

import { useShowToast } from "./use-show-toast";

export function useOpenUrl(): (url: string) => void {
  const showToast = useShowToast();
  return useCallback(
    (url) => {
      openURL(url).catch(() => showToast(translate("common.linkFailed")));
    },
    [showToast],
  );
}
