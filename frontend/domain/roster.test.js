import { getRosterError, parseRoster } from './roster';

test.each([
  'Ana Rivera\nBen Lee',
  'Rivera, Ana\r\n\r\nLee,Ben\r\n',
  'Ana Rivera, Ben Lee',
  'Ana Rivera; Ben Lee;\n',
  'Ana Rivera,\nBen Lee,',
  '\uFEFF"Rivera, Ana"\n"Lee, Ben"',
  '1. Ana Rivera\n2) Ben  Lee',
  '• Ana\u00A0Rivera\n- Ben Lee',
  'Ana\tRivera\nBen\tLee',
])('parses %j as two names', (text) => {
  expect(parseRoster(text)).toEqual(['Ana Rivera', 'Ben Lee']);
});

test('refuses more than 100 names', () => {
  expect(getRosterError(Array(101).fill('Ana'))).toBe('Add up to 100 students at a time');
});
