import { format } from 'node:util';

// A console warning or error fails the test in which it occurs.
let consoleMessages: string[] = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) =>
        consoleMessages.push(format(...values)),
      );
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
