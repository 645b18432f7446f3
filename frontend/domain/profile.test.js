import { getInitial, getNameError } from './profile';

test.each(['M', '  Mia  ', '小明', 'محمد', '🦊'.repeat(20), '👩‍🚀', '<b>&"'])(
  'accepts the name %s',
  (name) => {
    expect(getNameError(name)).toBeNull();
  },
);

test.each(['', '   ', '\u200B', '🦊'.repeat(21), 'Mi\u0007a'])('rejects the name %j', (name) => {
  expect(getNameError(name)).toEqual(expect.any(String));
});

test.each([
  ['émile', 'É'],
  ['🦊 Fox', '🦊'],
])('gives %s the initial %s', (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});
