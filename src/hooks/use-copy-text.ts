import { setStringAsync } from "expo-clipboard";

import { translate } from "@/i18n/translate";
import { removeInvisibleMarks } from "@/lib/bidi";
import { playConfirmationHaptic } from "@/platform/haptics";

import { useShowToast } from "./use-show-toast";

/** Copies text without direction marks, and tells the reader the outcome. */
export function useCopyText(): (text: string) => Promise<void> {
  const showToast = useShowToast();
  return async (text) => {
    const isCopied = await setStringAsync(removeInvisibleMarks(text)).catch(
      () => false,
    );
    if (isCopied) playConfirmationHaptic();
    showToast(translate(isCopied ? "common.copied" : "common.copyFailed"));
  };
}
