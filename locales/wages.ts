export const wages = {};
