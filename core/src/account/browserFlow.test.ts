import { expect, test } from 'vitest';
import { authorizeQuery, nameInAnswer } from './browserFlow';

test('Apple is asked for a code, a token and the name, by form post', () => {
  const request = {
    clientId: 'org.club',
    redirectUri: 'https://club.example/auth/return',
    state: 's',
    nonce: 'n',
  };
  expect(authorizeQuery('apple', request)).toBe(
    'response_type=code%20id_token&scope=name&response_mode=form_post&client_id=org.club' +
      '&redirect_uri=https%3A%2F%2Fclub.example%2Fauth%2Freturn&state=s&nonce=n',
  );
});

test.each([
  [{ firstName: 'Mei', lastName: 'Tan' }, 'Mei Tan'],
  [{ firstName: '花子', lastName: '山田' }, '山田花子'],
  [{ firstName: 'ユーコ', lastName: '佐々木' }, '佐々木ユーコ'],
  [{ firstName: '민수', lastName: '김' }, '김민수'],
  [{ firstName: 'สมชาย', lastName: 'ใจดี' }, 'สมชาย ใจดี'],
  [{ firstName: ' Sari ', lastName: null }, 'Sari'],
  [{ firstName: '', lastName: '' }, undefined],
  [undefined, undefined],
])("Apple's name %j reads %s", (name, expected) => {
  expect(nameInAnswer({ state: 's', user: JSON.stringify({ name }) })).toBe(expected);
});
