export const verifyStrings = {};
