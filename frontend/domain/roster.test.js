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
  'Rivera, Ana; Lee, Ben',
  '“Rivera, Ana”, “Lee, Ben”',
  'Last Name,First Name,ID\n"Rivera","Ana",10234\n"Lee","Ben",10235',
  'Rivera, Ana\t2\nLee, Ben\t2',
  'Ana Rivera, and Ben Lee',
  '1. Ana Rivera, 2. Ben Lee',
  '1 Ana Rivera\n● Ben Lee',
])('parses %j as two names', (text) => {
  expect(parseRoster(text)).toEqual(['Ana Rivera', 'Ben Lee']);
});

test('refuses more than 100 names', () => {
  expect(getRosterError(Array(101).fill('Ana'))).toBe('Add up to 100 students at a time');
});

test.each([
  ['Mia, Noah, Ava\nLeo, Zoe', ['Mia', 'Noah', 'Ava', 'Leo', 'Zoe']],
  ['Mia, Noah,\nAva, Leo', ['Mia', 'Noah', 'Ava', 'Leo']],
  ['Mia; Noah\nAva; Leo', ['Mia', 'Noah', 'Ava', 'Leo']],
  ['Smith, John, Jr.\nMartin King, Jr.', ['John Smith Jr.', 'Martin King Jr.']],
  ['Hernandez-Lopez, Isabella\nIvy', ['Isabella H.', 'Ivy']],
])('parses %j', (text, expectedNames) => {
  expect(parseRoster(text)).toEqual(expectedNames);
});
