import { isValidEmail, parseJoinToken, parseSignInCode } from '../../../tools/domain/accountInput';

const TOKEN = '0123456789abcdef0123456789abcdef';

describe('parseJoinToken', () => {
  it.each([
    `https://photos.example.com/join/${TOKEN}`,
    `fieldjobphoto://join/${TOKEN}`,
    `Join us: <https://photos.example.com/join/${TOKEN}?from=sms>.\nThanks`,
    `HTTPS://PHOTOS.EXAMPLE.COM/JOIN/${TOKEN.toUpperCase()}`,
    `  ${TOKEN}\n`,
  ])('finds the token in %j', (text) => {
    expect(parseJoinToken(text)).toBe(TOKEN);
  });

  it('finds the token when a single-line field joined the next line onto it', () => {
    expect(parseJoinToken(`https://photos.example.com/join/${TOKEN}Best regards`)).toBe(TOKEN);
  });

  it.each([
    '',
    'PANEL-4',
    `https://example.com/join/${TOKEN.slice(1)}`,
    `https://example.com/g/${TOKEN}`,
  ])('returns null for %j', (text) => {
    expect(parseJoinToken(text)).toBeNull();
  });
});

describe('parseSignInCode', () => {
  it.each(['123 456', 'Code: 123-456', '1234567'])('reads %j as 123456', (text) => {
    expect(parseSignInCode(text)).toBe('123456');
  });
});

describe('isValidEmail', () => {
  it('ignores case and surrounding spaces', () => {
    expect(isValidEmail(' Ada@Example.com ')).toBe(true);
  });

  it.each(['', 'ada', 'ada@example', 'ada moreno@example.com'])('rejects %j', (text) => {
    expect(isValidEmail(text)).toBe(false);
  });
});
