import type { BigNumber as BigNumberInstance } from "bignumber.js";

export type BigNumber = BigNumberInstance;

// i18n-js requires the CommonJS build. An import would bundle a second copy.
// eslint-disable-next-line @typescript-eslint/no-require-imports, @typescript-eslint/no-redeclare
export const BigNumber: typeof BigNumberInstance = require("bignumber.js");
