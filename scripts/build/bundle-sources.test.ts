import { assertProductionSources } from './bundle-sources';

test("accepts a dependency's own dev directory", () => {
  const sources = ['index.ts', 'src/start.tsx', 'node_modules/library/dev/index.js'];
  expect(() => assertProductionSources('index.ts', sources)).not.toThrow();
});

test.each(['dev/accounts.ts', 'test/support/backend.ts'])('rejects a bundle with %s', (source) => {
  expect(() => assertProductionSources('index.ts', ['index.ts', source])).toThrow(source);
});

test('rejects a source list that lacks the entry file', () => {
  expect(() => assertProductionSources('index.ts', [])).toThrow('entry file index.ts');
});
