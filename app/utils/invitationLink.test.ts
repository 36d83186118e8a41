import { parseInvitationCode } from './invitationLink';

test.each([
  'stillpond://join?code=K7M4-QX9D',
  'stillpond:///join/?source=poster&code=K7M4%2DQX9D#top',
  'stillpond://join?code=+K7M4-QX9D%20',
])('reads the code from %s', (url) => {
  expect(parseInvitationCode(url)).toBe('K7M4-QX9D');
});

test.each([
  'stillpond://',
  'stillpond://join',
  'stillpond://join?code=',
  'stillpond://other?code=A',
])('ignores %s', (url) => {
  expect(parseInvitationCode(url)).toBeNull();
});
