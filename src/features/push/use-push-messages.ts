import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useRuntime } from "@/hooks/use-runtime";

import { receiveMessage, receiveTap } from "./receive-push";

/** Filters foreground messages, and opens a tapped article over Home. */
export function usePushMessages(): void {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { pushGateway } = runtime.dependencies;

  useEffect(
    () => pushGateway.onMessage((payload) => receiveMessage(runtime, payload)),
    [pushGateway, runtime],
  );

  useEffect(
    () =>
      pushGateway.onNotificationTap((tap) => {
        const articleId = receiveTap(runtime, tap);
        if (articleId === null) return;
        navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
        navigation.navigate("Article", { articleId });
      }),
    [navigation, pushGateway, runtime],
  );
}
