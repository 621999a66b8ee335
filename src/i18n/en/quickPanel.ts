export const quickPanel = {};
