import type { RuntimeCore } from "../runtime-core";

export interface VerifyService {
  core: RuntimeCore;
}

export function createVerifyService(core: RuntimeCore): VerifyService {
  return { core };
}
