export const cab = {};
