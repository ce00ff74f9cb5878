import { format } from 'node:util';

import fc from 'fast-check';

fc.configureGlobal({ seed: 20270108 });

const consoleMessages: string[] = [];

beforeEach(() => {
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Expected no console errors or warnings:\n${messages.join('\n')}`);
});
