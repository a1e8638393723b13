import { describeSounds } from './describe-sounds';

test.each([
  [['rain'], 'Rain'],
  [['fireplace', 'rain'], 'Fireplace and rain'],
  [['fireplace', 'rain', 'ocean'], 'Fireplace and 2 more'],
])('describes %j as "%s"', (ambienceIds, expectedText) => {
  expect(describeSounds(ambienceIds)).toBe(expectedText);
});
