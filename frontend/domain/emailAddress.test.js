import { isValidAddress, parseAddressList } from './emailAddress';

test.each(['a@b.co', "o'neil+math@mail.school.example", `${'a'.repeat(64)}@example.com`])(
  'accepts %s',
  (address) => {
    expect(isValidAddress(address)).toBe(true);
  },
);

test.each([
  'abc',
  'a@localhost',
  'a@192.0.2.1',
  'a..b@example.com',
  '"a b"@example.com',
  'josé@example.com',
  '=?utf-8?q?a?=@example.com',
  `${'a'.repeat(65)}@example.com`,
  `a@${'b.'.repeat(125)}com`,
])('rejects %s', (address) => {
  expect(isValidAddress(address)).toBe(false);
});

test.each([
  'a@x.co,b@x.co',
  ' A@X.co ;\r\n b@x.co, ',
  'a@x.co b@x.co a@x.co',
  'Ana Rivera <a@x.co>; "Lee, Ben" <b@x.co>',
  'a@x.co Ben <b@x.co>',
])('parses %j as two addresses', (text) => {
  expect(parseAddressList(text)).toEqual(['a@x.co', 'b@x.co']);
});
