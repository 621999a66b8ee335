export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

const ANCHOR_GAP = 6;

const clampValue = (value: number, min: number, max: number): number =>
  Math.max(min, Math.min(value, max));

/** Positions a menu below `anchor` at its right edge, or above it, and always inside `bounds`. */
export function getMenuPosition(
  anchor: Rectangle,
  menu: { width: number; height: number },
  bounds: Rectangle,
): { left: number; top: number } {
  const maxLeft = bounds.x + bounds.width - menu.width;
  const maxTop = bounds.y + bounds.height - menu.height;
  const topBelow = anchor.y + anchor.height + ANCHOR_GAP;
  const topAbove = anchor.y - ANCHOR_GAP - menu.height;
  return {
    left: clampValue(anchor.x + anchor.width - menu.width, bounds.x, maxLeft) - bounds.x,
    top: clampValue(topBelow <= maxTop ? topBelow : topAbove, bounds.y, maxTop) - bounds.y,
  };
}
