import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import type { IconName } from "@/components/ui/icon";
import { useVerifyAlerts } from "@/hooks/use-verify-alerts";
import { translate } from "@/i18n/translate";
import type { TabRoutes } from "@/lib/routes";

import { FloatingBar, FloatingBarItem } from "./floating-bar";

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: "newspaper",
  Map: "map",
  Opinion: "feather",
  Video: "circle-play",
  Services: "layout-grid",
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
