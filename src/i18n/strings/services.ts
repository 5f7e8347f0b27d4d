export const servicesStrings = {};
