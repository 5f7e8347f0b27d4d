import { useCallback } from "react";

import { translate } from "@/i18n/translate";

import { useRuntime } from "./use-runtime";
import { useShowToast } from "./use-show-toast";

/** Opens the share sheet with the given lines, such as a headline and a link. */
export function useShare(): (...lines: string[]) => void {
  const { shareSheet } = useRuntime().dependencies;
  const showToast = useShowToast();
  return useCallback(
    (...lines) => {
      shareSheet
        .shareText(lines.join("\n"))
        .catch(() => showToast(translate("common.shareFailed")));
    },
    [shareSheet, showToast],
  );
}
