import { useState } from "react";
import { useStore } from "zustand";

import { useRuntime } from "@/hooks/use-runtime";
import type { VerifyRequest } from "@/stores/verify/verify-request";

/** Selects a request by localId. request is its current version, or undefined once deleted. */
export function useSelectedRequest(): [
  request: VerifyRequest | undefined,
  selectRequest: (localId: string | null) => void,
] {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const request = useStore(useRuntime().verify.requestState, ({ requests }) =>
    requests.find(({ localId }) => localId === selectedId),
  );
  return [request, setSelectedId];
}
