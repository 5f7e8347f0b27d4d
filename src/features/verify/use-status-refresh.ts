import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { queryKeys } from "@/api/query-keys";
import { VERIFY_PATH } from "@/api/resources/verify";
import { useIsOnline } from "@/hooks/use-device-status";
import type { QueryState } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import { isAccepted } from "@/stores/verify/verify-request";

interface StatusRefresh extends QueryState<never> {
  refresh: () => Promise<unknown>;
}

/** Refreshes statuses on mount and, like any resource, on reconnect and resume. */
export function useStatusRefresh(): StatusRefresh {
  const { verify } = useRuntime();
  const isOnline = useIsOnline();
  const oldestCheckTime = useStore(verify.requestState, ({ requests }) => {
    const checkTimes = requests
      .filter(isAccepted)
      .map((request) => request.checkedAt);
    return checkTimes.length > 0 ? Math.min(...checkTimes) : undefined;
  });
  const {
    data: failure = null,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: queryKeys.resourcesByName(VERIFY_PATH),
    queryFn: () => verify.refreshStatuses(),
    gcTime: 0,
  });
  const refresh = (): Promise<unknown> => refetch({ cancelRefetch: false });

  return {
    data: undefined,
    fetchedAt: oldestCheckTime,
    failure: isOnline ? failure : "connection",
    isFetching,
    retry: () => void refresh(),
    refresh,
  };
}
