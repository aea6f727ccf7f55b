export const secureStorage = {};
