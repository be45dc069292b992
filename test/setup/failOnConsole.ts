import { format } from 'node:util';

let messages: string[] = [];

beforeEach(() => {
  messages = [];
  for (const method of ['warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      messages.push(format(...values));
    });
  }
});

afterEach(() => {
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
