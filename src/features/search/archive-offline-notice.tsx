import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";

import { Notice } from "@/components/ui/notice";
import { translate } from "@/i18n/translate";

export function ArchiveOfflineNotice(): ReactElement {
  return (
    <Notice
      icon={WifiOff}
      accent="amber"
      title={translate("search.offlineTitle")}
      message={translate("search.offlineMessage")}
    />
  );
}
