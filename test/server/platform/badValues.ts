import type {Route} from '@seamlane/contract';
import {cloneDeep, isPlainObject, uniqBy} from 'es-toolkit';
import {set} from 'es-toolkit/compat';
import fc from 'fast-check';

export const SEED = 20_270_108;

const UNKNOWN_ID = '3f0c9a52-7c1e-4b8a-9d55-0e6f2a1b7c44';

const BAD_SCALARS = [
  'a\0b',
  '\uD800',
  '\'"\\%_{{x}}$t(x)',
  -1,
  0.5,
  2 ** 31 - 1,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
  '2027-02-30',
  '0000-01-01',
  '9999-12-31',
  '0000-01-01T00:00:00.000Z',
  '9'.repeat(30),
];

export const BAD_VALUES = [
  ...BAD_SCALARS,
  undefined,
  null,
  true,
  0,
  '',
  'constructor',
  'x'.repeat(10_000),
  UNKNOWN_ID,
  [],
  [null],
  [UNKNOWN_ID, UNKNOWN_ID],
  Array(2_000).fill(1),
  {},
  {toString: 1, length: 1e9},
  JSON.parse(buildNestedJson(200)),
  ...fc.sample(fc.jsonValue({stringUnit: 'binary'}), {seed: SEED, numRuns: 5}),
];

/** Cursors that decode, so that their contents reach the sort-key schemas. */
const BAD_CURSORS = BAD_SCALARS.flatMap(value => [
  [value],
  [value, UNKNOWN_ID],
  [value, 1],
  [1, value],
  [value, 1, UNKNOWN_ID],
  [1, value, UNKNOWN_ID],
]).map(sortKey => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

export function buildNestedJson(depth: number): string {
  return '['.repeat(depth) + ']'.repeat(depth);
}

/** Lists the path of `value` and of everything inside it. */
function listPaths(value: unknown, path: string[]): string[][] {
  const entries = isPlainObject(value) || Array.isArray(value) ? Object.entries(value) : [];
  return [path, ...entries.flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

/** Pairs each field that `route` declares or `input` holds with each bad value. */
export function listMutations(route: Pick<Route, 'params' | 'query' | 'body'>, input) {
  const declaredPaths = ['params', 'query', 'body'].flatMap(part =>
    Object.keys(route[part]?.shape ?? {}).map(key => [part, key]),
  );
  const bodyPaths = route.body ? listPaths(input.body, ['body']) : [];
  return uniqBy([...declaredPaths, ...bodyPaths], String).flatMap(path => {
    const values = path.at(-1) === 'cursor' ? [...BAD_VALUES, ...BAD_CURSORS] : BAD_VALUES;
    return values.map(value => ({path, value}));
  });
}

export function applyMutation(input, {path, value}) {
  return {...set(cloneDeep({...input, file: undefined}), path, value), file: input.file};
}

export function describeMutation({path, value}): string {
  return `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 120)}`;
}
