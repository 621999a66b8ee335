import { getSheetLayout } from './getSheetLayout';

test('without a keyboard, the sheet is as high as its page', () => {
  expect(getSheetLayout(400, 800, 0)).toEqual({ snapPoint: 400, maxPageHeight: 400 });
});

test('the keyboard raises the sheet, and the page keeps its height', () => {
  expect(getSheetLayout(400, 800, 300)).toEqual({ snapPoint: 700, maxPageHeight: 400 });
});

test.each([600, '100%'])('a page of height %s ends at the top of the keyboard', pageHeight => {
  expect(getSheetLayout(pageHeight, 800, 300)).toEqual({ snapPoint: '100%', maxPageHeight: 500 });
});

test('a full-height page has no limit before the available height is measured', () => {
  expect(getSheetLayout('100%', Infinity, 0).maxPageHeight).toBeUndefined();
});
