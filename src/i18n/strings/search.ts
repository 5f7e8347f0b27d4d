export const searchStrings = {};
