import { z } from "zod/v3";
import { createStore, type StoreApi } from "zustand/vanilla";

import { dropInvalidValue, textSchema } from "@/api/field-schemas";
import { createTaskQueue } from "@/lib/task-queue";
import type { RecordStorage } from "@/storage/record-storage";

const STORAGE_KEY = "verify-draft";

const fieldSchema = z.string().catch("");

const draftSchema = z.object({
  fields: z.object({
    claimText: fieldSchema,
    source: fieldSchema,
    contactName: fieldSchema,
    contactPhone: fieldSchema,
    contactEmail: fieldSchema,
  }),
  /** The request that exactly these fields became. Any edit clears it. */
  localId: dropInvalidValue(textSchema),
});

type Draft = z.infer<typeof draftSchema>;
export type DraftFields = Draft["fields"];

interface DraftState {
  draft: Draft;
  isLoaded: boolean;
  hasSaveFailed: boolean;
}

export interface DraftStore {
  state: StoreApi<DraftState>;
  readStoredDraft(): Promise<Draft | null>;
  /** Shows draft at once, and resolves to whether it was stored. */
  saveDraft(draft: Draft): Promise<boolean>;
}

/** Absent fields become empty strings. */
export function createDraft(
  fields: Partial<DraftFields> = {},
  localId?: string,
): Draft {
  return draftSchema.parse({ fields, localId });
}

export function hasDraftText(fields: DraftFields): boolean {
  return Object.values(fields).some((text) => text.trim() !== "");
}

export function createDraftStore(storage: RecordStorage): DraftStore {
  const enqueue = createTaskQueue();
  const state = createStore<DraftState>(() => ({
    draft: createDraft(),
    isLoaded: false,
    hasSaveFailed: false,
  }));
  // Keystrokes that arrive during a write share the next write.
  let pendingWrite: Promise<boolean> | undefined;

  async function writeCurrentDraft(): Promise<boolean> {
    pendingWrite = undefined;
    const { draft } = state.getState();
    const isSaved = await (hasDraftText(draft.fields)
      ? storage.write(STORAGE_KEY, draft)
      : storage.remove(STORAGE_KEY));
    state.setState({ hasSaveFailed: !isSaved });
    return isSaved;
  }

  return {
    state,
    readStoredDraft: () => storage.read(STORAGE_KEY, draftSchema.parse),
    saveDraft(draft) {
      state.setState({ draft });
      pendingWrite ??= enqueue(writeCurrentDraft);
      return pendingWrite;
    },
  };
}
