import { getMenuPosition } from './getMenuPosition';

const bounds = { x: 18, y: 50, width: 354, height: 760 };
const menu = { width: 240, height: 200 };

test('a menu opens below its anchor, at the right edge', () => {
  const anchor = { x: 324, y: 50, width: 48, height: 48 };
  expect(getMenuPosition(anchor, menu, bounds)).toEqual({ left: 114, top: 54 });
});

test('a menu opens above an anchor near the bottom', () => {
  const anchor = { x: 0, y: 700, width: 390, height: 56 };
  expect(getMenuPosition(anchor, menu, bounds).top).toBe(444);
});

test('a menu stays inside the left bound', () => {
  const anchor = { x: 18, y: 200, width: 152, height: 80 };
  expect(getMenuPosition(anchor, menu, bounds).left).toBe(0);
});
