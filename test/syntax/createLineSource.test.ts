import { createLineSource } from '../../src/syntax/createLineSource';
import { getKeyPath } from '../../src/syntax/getKeyPath';

test('a second key path in a long sequence reads few lines', () => {
  let readCount = 0;
  const lines = new Proxy(['root:', ...Array(50_000).fill('  - item')], {
    get(target, property) {
      readCount++;
      return target[property];
    },
  });
  const source = createLineSource(lines);
  getKeyPath(source, 50_000);
  readCount = 0;

  expect(getKeyPath(source, 49_000)[0]).toBe('root');
  expect(readCount).toBeLessThan(1000);
});
