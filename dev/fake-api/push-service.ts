import type { BreakingItem } from "./wire-types";

export type PushListener = (payload: unknown) => void;

/** Stands in for FCM and APNs, and for the system's permission prompt. */
export class PushService {
  readonly tokens = new Set<string>();
  /** Every payload emitted. A payload's sequence number is its index plus 1. */
  readonly payloads: unknown[] = [];
  permission: "granted" | "denied" = "granted";

  private readonly listeners = new Set<PushListener>();
  private readonly pushedArticleIds = new Set<string>();

  addListener(listener: PushListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitPayload(payload: unknown): void {
    this.payloads.push(payload);
    this.listeners.forEach((listener) => listener(payload));
  }

  /** Pushes each article at most once, and only while a token is registered. */
  pushBreakingItem({ articleId, title }: BreakingItem): void {
    if (this.tokens.size === 0 || this.pushedArticleIds.has(articleId)) return;

    this.pushedArticleIds.add(articleId);
    this.emitPayload({ type: "breaking", articleId, title });
  }
}
