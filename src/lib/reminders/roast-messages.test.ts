import { getRoastMessage } from './roast-messages';
import roastMessages from '../../content/roast-messages.json';

test('bundles at least 40 distinct messages', () => {
  expect(new Set(roastMessages).size).toBeGreaterThanOrEqual(40);
});

test('keeps each message within 80 characters', () => {
  expect(roastMessages.filter((message) => message.length > 80)).toEqual([]);
});

test('wraps around after the last message', () => {
  expect(getRoastMessage(roastMessages.length)).toBe('Your cards have started a support group.');
});
