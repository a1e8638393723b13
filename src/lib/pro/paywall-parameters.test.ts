import { parsePaywallParameters } from './paywall-parameters';

test('defaults absent parameters', () => {
  expect(parsePaywallParameters({})).toEqual({ reason: 'general', nextHref: null });
});

test('treats an unknown reason as general', () => {
  expect(parsePaywallParameters({ reason: 'unknown' }).reason).toBe('general');
});

test.each(['/', '/brew', '/review?setId=set-1'])('accepts the nextHref %s', (nextHref) => {
  expect(parsePaywallParameters({ nextHref }).nextHref).toBe(nextHref);
});

test.each(['https://example.com', '//example.com', '/\\example.com', 'brew', '/paywall', ''])(
  'drops the nextHref "%s"',
  (nextHref) => {
    expect(parsePaywallParameters({ nextHref }).nextHref).toBeNull();
  },
);
