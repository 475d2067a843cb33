import { formatKeyPath } from '../../src/text/formatKeyPath';

const KEY_PATH = ['spec', 'containers', 'web', 'image'];

it.each([
  [31, 'spec › containers › web › image'],
  [30, '… › containers › web › image'],
  [1, '… › image'],
])('fits a path to %i characters as "%s"', (maxLength, expectedText) => {
  expect(formatKeyPath(KEY_PATH, maxLength)).toBe(expectedText);
});
