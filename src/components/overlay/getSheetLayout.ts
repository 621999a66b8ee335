/** In points, or `'100%'` for the whole height below the status bar. */
export type SheetHeight = number | '100%';

interface SheetLayout {
  /** Includes the area that the keyboard covers. */
  snapPoint: SheetHeight;
  /** Keeps the page above the keyboard. `undefined` lets it fill the sheet. */
  maxPageHeight: number | undefined;
}

/** `availableHeight` is `Infinity` until it has been measured. */
export function getSheetLayout(
  pageHeight: SheetHeight,
  availableHeight: number,
  keyboardHeight: number,
): SheetLayout {
  if (pageHeight !== '100%' && pageHeight + keyboardHeight < availableHeight) {
    return { snapPoint: pageHeight + keyboardHeight, maxPageHeight: pageHeight };
  }
  const maxPageHeight = Math.max(0, availableHeight - keyboardHeight);
  return {
    snapPoint: '100%',
    maxPageHeight: Number.isFinite(maxPageHeight) ? maxPageHeight : undefined,
  };
}
