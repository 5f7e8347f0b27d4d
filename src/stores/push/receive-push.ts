import { z } from "zod/v3";

import { idSchema, textSchema } from "@/api/field-schemas";
import { queryKeys } from "@/api/query-keys";
import type { NotificationTap } from "@/platform/push-gateway";

import type { Runtime } from "../runtime/runtime";

const MAX_STORED_ID_COUNT = 200;

const payloadSchema = z.object({
  type: z.literal("breaking"),
  articleId: idSchema,
  title: textSchema,
});

/** Refreshes the breaking bar and returns the article id, if payload is valid. */
function acceptPayload(runtime: Runtime, payload: unknown): string | null {
  const result = payloadSchema.safeParse(payload);
  if (!result.success) {
    runtime.dependencies.logger.logError("push_payload_rejected");
    return null;
  }
  void runtime.queryClient.invalidateQueries({
    queryKey: queryKeys.resource(runtime.news.breakingResource),
  });
  return result.data.articleId;
}

/** Adds id to a stored list, and returns false if the list already had it. */
function addNewId(
  { push: { record } }: Runtime,
  listName: "notifiedArticleIds" | "tappedNotificationIds",
  id: string,
): boolean {
  const ids = record.getState()[listName];
  if (ids.includes(id)) return false;
  record.setState({ [listName]: [...ids, id].slice(-MAX_STORED_ID_COUNT) });
  return true;
}

/** Returns whether to show a notification for a foreground message. */
function receiveMessage(runtime: Runtime, payload: unknown): boolean {
  const articleId = acceptPayload(runtime, payload);
  return (
    articleId !== null &&
    runtime.push.record.getState().breakingPush &&
    addNewId(runtime, "notifiedArticleIds", articleId)
  );
}

/**
 * Returns the id of the article to open, or null. Android reports the tap that
 * launched the app again when it restores the app from the recent apps list.
 */
function receiveTap(
  runtime: Runtime,
  { notificationId, payload }: NotificationTap,
): string | null {
  // No notification has been sent to this reader, so the tap repeats one from
  // before an erase, which emptied tappedNotificationIds.
  if (!runtime.push.record.getState().hasEverEnabledPush) return null;

  const articleId = acceptPayload(runtime, payload);
  if (articleId === null) return null;
  addNewId(runtime, "notifiedArticleIds", articleId);
  return addNewId(runtime, "tappedNotificationIds", notificationId)
    ? articleId
    : null;
}

/** Filters foreground messages and reports taps. Returns its unsubscribe function. */
export function subscribeToPushes(
  runtime: Runtime,
  openArticle: (articleId: string) => void,
): () => void {
  const { pushGateway } = runtime.dependencies;
  const unsubscribeFromMessages = pushGateway.onMessage((payload) =>
    receiveMessage(runtime, payload),
  );
  const unsubscribeFromTaps = pushGateway.onNotificationTap((tap) => {
    const articleId = receiveTap(runtime, tap);
    if (articleId !== null) openArticle(articleId);
  });
  return () => {
    unsubscribeFromMessages();
    unsubscribeFromTaps();
  };
}
