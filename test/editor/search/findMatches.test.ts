import { findMatches } from '../../../src/editor/search/findMatches';

function findOffsets(text: string, query: string, options = {}) {
  return findMatches(text, {
    query,
    matchCase: false,
    wholeWord: false,
    ...options,
  }).map(match => match.start);
}

it.each([...'\\^$.*+?()[]{}|/-'])('matches %s literally', character => {
  expect(findOffsets(`ab${character}c`, character)).toEqual([2]);
});

it('ignores case by default', () => {
  expect(findOffsets('Port PORT', 'port')).toEqual([0, 5]);
});

it('respects Match case', () => {
  expect(findOffsets('Port port', 'port', { matchCase: true })).toEqual([5]);
});

it('keeps offsets right after İ, whose lowercase form is longer', () => {
  expect(findOffsets('İİİ: port', 'PORT')).toEqual([5]);
});

it('returns no overlapping matches', () => {
  expect(findOffsets('aaaaa', 'aa')).toEqual([0, 2]);
});

it.each(['8080', '_80', 'é80', '80語', '𐐀80', '٣80'])(
  'finds no whole word 80 in %s',
  text => {
    expect(findOffsets(text, '80', { wholeWord: true })).toEqual([]);
  },
);

it('finds whole words beside punctuation and at both ends', () => {
  expect(findOffsets('80:80-80', '80', { wholeWord: true })).toEqual([0, 3, 6]);
});

it('finds a whole word that overlaps a rejected match', () => {
  expect(findOffsets('xa a a', 'a a', { wholeWord: true })).toEqual([3]);
});
