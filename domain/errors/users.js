export const userErrors = {};
