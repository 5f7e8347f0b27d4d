import { z } from "zod/v3";

export const callSchema = z.enum([
  "articles",
  "article",
  "search",
  "breaking",
  "writers",
  "videos",
  "control-layer",
  "rates",
  "weather",
  "matches",
  "bank-formats",
  "region-counts",
  "verify-submit",
  "verify-status",
  "push-tokens",
  "images",
  "video-streams",
]);

const countSchema = z.number().int().nonnegative();

export const faultSchema = z
  .discriminatedUnion("type", [
    z.object({ type: z.literal("delay"), delayMs: countSchema }),
    z.object({
      type: z.literal("status"),
      status: z.number().int().min(400).max(599),
      retryAfterSeconds: countSchema.optional(),
    }),
    z.object({
      type: z.enum([
        "hang",
        "refusal",
        "captive-portal",
        "lost-response",
        "truncated-json",
        "one-malformed",
        "all-malformed",
        "empty",
        "oversized",
        "repeated-cursor",
      ]),
    }),
  ])
  .and(
    z.object({
      skipCount: countSchema.optional(),
      requestCount: countSchema.optional(),
    }),
  );

export type Call = z.infer<typeof callSchema>;
export type Fault = z.infer<typeof faultSchema>;

interface FaultRule {
  fault: Fault;
  matchCount: number;
}

export class FaultRegistry {
  private readonly rules = new Map<Call | "all", FaultRule>();
  private readonly resumeCallbacks = new Set<() => void>();

  setFault(fault: Fault, call?: Call): void {
    this.rules.set(call ?? "all", { fault, matchCount: 0 });
  }

  /** Removes every rule and resumes the hanging and delayed requests. */
  clearFaults(): void {
    this.rules.clear();
    [...this.resumeCallbacks].forEach((resumeRequest) => resumeRequest());
  }

  listFaults(): { call: string; fault: Fault }[] {
    return [...this.rules].map(([call, { fault }]) => ({ call, fault }));
  }

  /** Counts one request. The rule of `call` precedes the rule of all calls. */
  consumeFault(call: Call): Fault | undefined {
    return this.consumeRule(call) ?? this.consumeRule("all");
  }

  /** Calls `resumeRequest` on clearFaults. Returns the unsubscribe function. */
  onClear(resumeRequest: () => void): () => void {
    this.resumeCallbacks.add(resumeRequest);
    return () => this.resumeCallbacks.delete(resumeRequest);
  }

  private consumeRule(key: Call | "all"): Fault | undefined {
    const rule = this.rules.get(key);
    if (!rule) return undefined;

    const { skipCount = 0, requestCount = Infinity } = rule.fault;
    const requestIndex = rule.matchCount++ - skipCount;
    const isActive = requestIndex >= 0 && requestIndex < requestCount;
    return isActive ? rule.fault : undefined;
  }
}
