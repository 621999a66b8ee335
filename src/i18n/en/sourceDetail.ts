export const sourceDetail = {};
