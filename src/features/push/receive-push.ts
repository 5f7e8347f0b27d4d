import { z } from "zod/v3";

import { idSchema, textSchema } from "@/api/field-schemas";
import { queryKeys } from "@/api/query-keys";
import type { NotificationTap } from "@/platform/push-gateway";
import type { Runtime } from "@/stores/runtime/runtime";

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
  { pushRegistration: { record } }: Runtime,
  listName: "notifiedArticleIds" | "tappedNotificationIds",
  id: string,
): boolean {
  const ids = record.getState()[listName];
  if (ids.includes(id)) return false;
  record.setState({ [listName]: [...ids, id].slice(-MAX_STORED_ID_COUNT) });
  return true;
}

/** Returns whether to show a notification for a foreground message. */
export function receiveMessage(runtime: Runtime, payload: unknown): boolean {
  const articleId = acceptPayload(runtime, payload);
  return (
    articleId !== null &&
    runtime.pushRegistration.record.getState().breakingPush &&
    addNewId(runtime, "notifiedArticleIds", articleId)
  );
}

/**
 * Returns the id of the article to open, or null. Android reports the tap that
 * launched the app again when it restores the app from the recent apps list.
 */
export function receiveTap(
  runtime: Runtime,
  { notificationId, payload }: NotificationTap,
): string | null {
  // Erasing resets this field, and also the list that detects a repeated tap.
  if (!runtime.pushRegistration.record.getState().hasSeenExplanation)
    return null;

  const articleId = acceptPayload(runtime, payload);
  if (articleId === null) return null;
  addNewId(runtime, "notifiedArticleIds", articleId);
  return addNewId(runtime, "tappedNotificationIds", notificationId)
    ? articleId
    : null;
}
