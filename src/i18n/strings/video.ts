export const videoStrings = {};
