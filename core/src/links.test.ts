import { buildInvitationUrl, parseInvitationUrl } from './links';

test.each([
  buildInvitationUrl('https://example.org', 'team-1'),
  'https://example.org/teams/team-1/join/?utm_source=chat',
  'twende://teams/team-1/join',
])('parses the team id of %s', (url) => {
  expect(parseInvitationUrl(url)).toBe('team-1');
});

test('parses no team id from another page', () => {
  expect(parseInvitationUrl('https://example.org/walkers/amina')).toBeNull();
});
