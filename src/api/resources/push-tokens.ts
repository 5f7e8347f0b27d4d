import type { PushTokenRegistry } from "@/platform/push-gateway";

import { isNotFoundError } from "../api-error";
import { createHttpClient } from "../http-client";

const PUSH_TOKENS_PATH = "/push-tokens";

export function createPushTokenRegistry(
  contentApiUrl: string | undefined,
  platform: string,
): PushTokenRegistry {
  // The registry outlives every runtime, so each call brings its own signal.
  const httpClient = createHttpClient({ baseUrl: contentApiUrl });

  return {
    async registerToken(token, signal) {
      await httpClient.sendRequest({
        method: "POST",
        url: PUSH_TOKENS_PATH,
        body: { token, platform },
        signal,
      });
    },
    async unregisterToken(token, signal) {
      try {
        await httpClient.sendRequest({
          method: "DELETE",
          url: `${PUSH_TOKENS_PATH}/${encodeURIComponent(token)}`,
          signal,
        });
      } catch (error) {
        if (!isNotFoundError(error)) throw error;
      }
    },
  };
}
