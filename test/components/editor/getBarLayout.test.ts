import { getBarLayout } from '../../../src/components/editor/getBarLayout';

it('keeps every bar while typing on a phone in portrait', () => {
  expect(getBarLayout({ width: 360, height: 460 }, false)).toEqual({
    isWide: false,
    hasHeader: true,
    hasToolbar: true,
    hasStatusBars: true,
  });
});

it('keeps Undo and Save in reach while searching with the keyboard open', () => {
  expect(getBarLayout({ width: 360, height: 460 }, true)).toMatchObject({
    hasHeader: false,
    hasToolbar: true,
    hasStatusBars: false,
  });
});

it('leaves only the search panel in landscape with the keyboard open', () => {
  expect(getBarLayout({ width: 780, height: 180 }, true)).toEqual({
    isWide: true,
    hasHeader: false,
    hasToolbar: false,
    hasStatusBars: false,
  });
});
