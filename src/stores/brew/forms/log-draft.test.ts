import { createLogDraft, evaluateLogDraft } from './log-draft';
import { ESPRESSO_RECIPE } from '../../../../test/builders/brew-builders';

const LOG = {
  methodId: 'v60',
  coffeeG: 15,
  waterMl: 240,
  yieldMl: 210,
  ratio: 16,
  note: null,
  beanId: null,
  grindSetting: null,
  tempC: 93,
  durationSec: 185,
};

function evaluateChanges(changes, log = LOG, unitSystem = 'g_ml') {
  return evaluateLogDraft({ ...createLogDraft(log, unitSystem), ...changes }, log, unitSystem);
}

test.each(['2000', '240.1', '0', ''])(
  'rejects a yield of "%s" from 240 ml of water',
  (yieldText) => {
    expect(evaluateChanges({ yieldText })).toMatchObject({
      isValid: false,
      yieldError: 'Enter 1 to 240\u00A0ml.',
    });
  },
);

test('corrects the yield', () => {
  expect(evaluateChanges({ yieldText: '205,5' }).editedLog.yieldMl).toBe(205.5);
});

test('accepts a rating for a version 1 log whose yield exceeds its water', () => {
  expect(evaluateChanges({ rating: 4 }, { ...LOG, yieldMl: 2000 }).isValid).toBe(true);
});

test('keeps an untouched yield exact in ounces', () => {
  expect(evaluateChanges({}, LOG, 'oz').editedLog.yieldMl).toBe(210);
});

test('keeps an untouched temperature exact in °F', () => {
  expect(evaluateChanges({}, LOG, 'oz').editedLog.tempC).toBe(93);
});

test('converts a typed temperature from °F', () => {
  expect(evaluateChanges({ temperatureText: '200' }, LOG, 'oz').editedLog.tempC).toBe(93.3);
});

test('names the temperature range in °F', () => {
  expect(evaluateChanges({ temperatureText: '213' }, LOG, 'oz').temperatureError).toBe(
    'Enter 32 to 212\u00A0°F.',
  );
});

test.each([
  ['41.5', true],
  ['2000', false],
])('a 36 g shot that weighed %s g has isValid=%s', (yieldText, isValid) => {
  expect(evaluateChanges({ yieldText }, { ...LOG, ...ESPRESSO_RECIPE }).isValid).toBe(isValid);
});

test.each([
  ['2:48', 168],
  ['28', 28],
  ['', null],
])('parses the brew time "%s" as %s seconds', (durationText, expectedSec) => {
  expect(evaluateChanges({ durationText }).editedLog.durationSec).toBe(expectedSec);
});

test.each(['3:75', '3:5', 'long', '-1'])('rejects the brew time "%s"', (durationText) => {
  expect(evaluateChanges({ durationText }).isValid).toBe(false);
});

test.each([
  [500, true],
  [501, false],
])('a note of %d characters has isValid=%s', (noteLength, isValid) => {
  expect(evaluateChanges({ note: 'a'.repeat(noteLength) }).isValid).toBe(isValid);
});
