import { z } from "zod/v3";

import { idSchema, dropInvalidValue } from "./field-schemas";
import type { InvalidRecordListener, Page } from "./resource";

const pageSchema = z.object({
  items: z.array(z.unknown()),
  nextCursor: dropInvalidValue(idSchema),
});

/** Drops and reports each invalid record. Throws if every record is invalid. */
export function parsePage<Schema extends z.ZodTypeAny>(
  recordSchema: Schema,
  body: unknown,
  onInvalidRecord?: InvalidRecordListener,
): Page<z.output<Schema>> {
  const page = pageSchema.parse(body);
  const items = page.items.flatMap((record, index) => {
    const result = recordSchema.safeParse(record);
    if (result.success) return [result.data];
    onInvalidRecord?.({
      index,
      fields: result.error.issues.map((issue) => issue.path.join(".")),
    });
    return [];
  });

  if (items.length === 0 && page.items.length > 0) {
    throw new Error(`all ${page.items.length} records in items are invalid`);
  }
  return { items, nextCursor: page.nextCursor };
}
