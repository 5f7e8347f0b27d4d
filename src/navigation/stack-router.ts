import type {
  CommonActions,
  NavigationAction,
  Router,
  StackNavigationState,
} from "@react-navigation/native";

import type { StackRoutes } from "@/lib/routes";

type StackState = StackNavigationState<StackRoutes>;

function wouldReplaceParams(
  state: StackState,
  action: CommonActions.Action,
): boolean {
  const topRoute = state.routes[state.index];
  return (
    action.type === "NAVIGATE" &&
    action.payload.name !== "Tabs" &&
    action.payload.name === topRoute?.name &&
    JSON.stringify(action.payload.params) !== JSON.stringify(topRoute.params)
  );
}

/**
 * Makes navigate() push a screen when the top one has the same name and other
 * params, which the default router replaces. The same params open nothing, so
 * a double tap opens one screen. getId cannot express this: it moves a matching
 * route from anywhere in the stack to the top.
 */
export function extendStackRouter<Action extends NavigationAction>(
  router: Router<StackState, Action>,
): Partial<Router<StackState, Action>> {
  return {
    getStateForAction: (state, action, options) =>
      router.getStateForAction(
        state,
        wouldReplaceParams(state, action as CommonActions.Action)
          ? { ...action, type: "PUSH" }
          : action,
        options,
      ),
  };
}
