import { parseCombinationLink } from './combinationLink';

const ID = 'e80cae1c-3637-5b92-9c5c-5072d5a7d80d';

test.each([
  `https://example.com/c/${ID}`,
  `https://example.com:8443/c/${ID.toUpperCase()}/`,
  `https://example.com/c/${ID}?utm_source=chat#steps`,
  `wetside://combinations/${ID}`,
])('%s names the record', url => {
  expect(parseCombinationLink(url)).toBe(ID);
});

test.each([
  '',
  'https://example.com/c/',
  `https://example.com/c/${ID.slice(0, -1)}`,
  `https://example.com/c/${ID}/photos`,
  `https://example.com/?next=/c/${ID}`,
  `wetside://settings/${ID}`,
  'wetside://combinations/../me',
])('"%s" names no record', url => {
  expect(parseCombinationLink(url)).toBeUndefined();
});
