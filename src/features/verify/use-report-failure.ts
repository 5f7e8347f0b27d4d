import { useShowToast } from "@/hooks/use-show-toast";
import { translate } from "@/i18n/translate";

/** The returned function awaits a change, and shows a toast if it was not stored. */
export function useReportFailure(): (change: Promise<boolean>) => void {
  const showToast = useShowToast();
  return (change) =>
    void change.then((isStored) => {
      if (!isStored) showToast(translate("verify.errors.changeNotSaved"));
    });
}
