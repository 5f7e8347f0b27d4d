import { useEffect } from "react";
import { useStore } from "zustand";

import { hasUnseenVerdict } from "@/stores/verify/verify-request";

import { useRuntime } from "./use-runtime";

interface VerifyAlerts {
  /** Verdicts that the reader has not seen. */
  verdictCount: number;
  /** Requests that could not be sent. */
  failureCount: number;
}

/** The first use starts the checks for verdicts, after the first render. */
export function useVerifyAlerts(): VerifyAlerts {
  const { verify } = useRuntime();
  useEffect(() => verify.startVerdictChecks(), [verify]);

  return {
    verdictCount: useStore(
      verify.requestState,
      ({ requests }) => requests.filter(hasUnseenVerdict).length,
    ),
    failureCount: useStore(
      verify.requestState,
      ({ requests }) =>
        requests.filter(({ status }) => status === "failed").length,
    ),
  };
}
