export const libraryTransfer = {};
