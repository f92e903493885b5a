import { isContinuous } from '../agitation';
import {
  extractSchemeValues,
  NEW_SCHEME,
  schemeFormSchema,
  type SchemeValues,
  SEMI_STAND_PATTERN,
} from './schemeForm';

const VALUES = extractSchemeValues({ ...NEW_SCHEME, name: 'Gentle' });

test('interval mode drops custom events, which would replace the pattern', () => {
  const { customEvents } = SEMI_STAND_PATTERN;

  expect(schemeFormSchema.parse({ ...VALUES, customEvents })).toEqual({
    ...NEW_SCHEME,
    name: 'Gentle',
  });
});

test('continuous mode ignores an invalid interval field', () => {
  const values = { ...VALUES, mode: 'continuous', agitateSeconds: 90 };

  expect(isContinuous(schemeFormSchema.parse(values))).toBe(true);
});

test.each<[string, Partial<SchemeValues>]>([
  ['zeroInterval', { intervalSeconds: 0 }],
  ['noEvents', { mode: 'custom' }],
])('reports %s instead of storing continuous agitation', (message, values) => {
  expect(
    schemeFormSchema.safeParse({ ...VALUES, ...values }).error?.issues,
  ).toMatchObject([{ message }]);
});
