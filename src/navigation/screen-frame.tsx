import type { ReactElement, ReactNode } from "react";

import { ErrorBoundary } from "@/components/layout/error-boundary";
import { MessageView } from "@/components/layout/message-view";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";

interface ScreenFrameProps {
  routeName: string;
  hasBackButton: boolean;
  children: ReactNode;
}

/** Gives one screen its error boundary. */
export function ScreenFrame({
  routeName,
  hasBackButton,
  children,
}: ScreenFrameProps): ReactElement {
  const { logger } = useRuntime().dependencies;

  function renderFallback(retry: () => void): ReactElement {
    return (
      <Screen>
        {hasBackButton && <ScreenHeader />}
        <MessageView
          icon="triangle-alert"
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
      {children}
    </ErrorBoundary>
  );
}
