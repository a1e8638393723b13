import { parsePaywallReason } from './paywall-reasons';

test('accepts a known reason', () => {
  expect(parsePaywallReason('brew')).toBe('brew');
});

test.each([undefined, 'unknown'])('treats the reason %s as general', (parameter) => {
  expect(parsePaywallReason(parameter)).toBe('general');
});
