import type { Resource } from "@/api/resource";

import { useResource } from "./use-resource";
import { useSetting } from "./use-settings";

/** A value that the reader did not ask for. Data saver limits it to the cache. */
export function usePreviewResource<Value>(
  resource: Resource<Value>,
): Value | undefined {
  const isDataSaverEnabled = useSetting("isDataSaverEnabled");
  return useResource(resource, { isEnabled: !isDataSaverEnabled }).data;
}
