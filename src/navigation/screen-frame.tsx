import { useIsFocused } from "@react-navigation/native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, type ReactNode, useDeferredValue } from "react";

import { ErrorBoundary } from "@/components/layout/error-boundary";
import { MessageView } from "@/components/layout/message-view";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { ScreenFocusContext } from "@/hooks/use-is-screen-focused";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";

interface ScreenFrameProps {
  routeName: string;
  hasBackButton: boolean;
  children: ReactNode;
}

/** Gives one screen its error boundary and its focus state. */
export function ScreenFrame({
  routeName,
  hasBackButton,
  children,
}: ScreenFrameProps): ReactElement {
  const { logger } = useRuntime().dependencies;
  // Deferred, so that the screen being left does not delay the one that opens.
  const isFocused = useDeferredValue(useIsFocused());

  function renderFallback(retry: () => void): ReactElement {
    return (
      <Screen>
        {hasBackButton && <ScreenHeader />}
        <MessageView
          icon={TriangleAlert}
          accent="red"
          title={translate("status.renderErrorTitle")}
          message={translate("status.renderErrorMessage")}
          action={{ label: translate("common.retry"), onPress: retry }}
        />
      </Screen>
    );
  }

  return (
    <ErrorBoundary
      name={routeName}
      logger={logger}
      renderFallback={renderFallback}
    >
      <ScreenFocusContext value={isFocused}>{children}</ScreenFocusContext>
    </ErrorBoundary>
  );
}
