import type { ReactElement, ReactNode } from "react";

import type { QueryState } from "@/hooks/use-resource";

import { FailureView } from "./failure-view";
import { LoadingView } from "./loading-view";
import { OfflineBanner } from "./offline-banner";

interface QueryStateViewProps<Value> {
  state: QueryState<Value>;
  skeleton: ReactNode;
  /** Renders the content, or the empty state if value has none. */
  children: (value: Value) => ReactNode;
}

/** Gives every data screen the same loading, failed and cached states. */
export function QueryStateView<Value>({
  state,
  skeleton,
  children,
}: QueryStateViewProps<Value>): ReactElement {
  if (state.data !== undefined) {
    return (
      <>
        <OfflineBanner state={state} />
        {children(state.data)}
      </>
    );
  }
  if (state.failure)
    return <FailureView failure={state.failure} onRetry={state.retry} />;
  return <LoadingView>{skeleton}</LoadingView>;
}
