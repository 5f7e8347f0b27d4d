import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Feather from "lucide-react-native/icons/feather";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import MapIcon from "lucide-react-native/icons/map";
import Newspaper from "lucide-react-native/icons/newspaper";
import type { ReactElement } from "react";

import { useVerifyAlerts } from "@/hooks/use-verify-alerts";
import { translate } from "@/i18n/translate";
import type { TabRoutes } from "@/lib/routes";

import { FloatingBar, FloatingBarItem } from "./floating-bar";

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Home: Newspaper,
  Map: MapIcon,
  Opinion: Feather,
  Video: CirclePlay,
  Services: LayoutGrid,
};

export function FloatingTabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactElement {
  const { verdictCount, failureCount } = useVerifyAlerts();
  const servicesAlert =
    verdictCount + failureCount > 0
      ? translate("services.hub.alert")
      : undefined;

  return (
    <FloatingBar role="tablist">
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isActive = index === state.index;
        return (
          <FloatingBarItem
            key={route.key}
            role="tab"
            icon={TAB_ICONS[name]}
            label={translate(`tabs.${name}`)}
            isHighlighted={isActive}
            alert={name === "Services" ? servicesAlert : undefined}
            onPress={() => {
              // useScrollToTop listens for this event on the active tab.
              navigation.emit({
                type: "tabPress",
                target: route.key,
                canPreventDefault: true,
              });
              if (!isActive) navigation.navigate(name, route.params);
            }}
          />
        );
      })}
    </FloatingBar>
  );
}
