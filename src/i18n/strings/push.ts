export const pushStrings = {};
