import { KILOBYTE, MEGABYTE } from "@/lib/byte-size";

import { translate } from "./translate";

export function formatByteSize(byteCount: number): string {
  return byteCount < MEGABYTE
    ? translate("common.kilobytes", { size: Math.ceil(byteCount / KILOBYTE) })
    : translate("common.megabytes", {
        size: (byteCount / MEGABYTE).toFixed(1),
      });
}
