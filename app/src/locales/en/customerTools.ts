export const customerTools = {};
