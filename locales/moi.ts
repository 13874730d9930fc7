export const moi = {};
