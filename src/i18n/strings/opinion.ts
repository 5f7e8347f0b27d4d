export const opinionStrings = {};
