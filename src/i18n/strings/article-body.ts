export const articleBodyStrings = {};
