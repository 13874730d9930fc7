export const almanac = {};
