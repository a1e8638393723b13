import { findRequiredModule } from './required-module';

test.each([
  [['study', 'focus'], false, undefined],
  [['focus'], true, 'focus'],
  [['brew', 'focus'], true, undefined],
  [['brew', 'focus'], false, 'focus'],
  [['brew'], false, 'brew'],
])('of %j with isPro %s requires %s', (enabledModules, isPro, expectedModuleId) => {
  expect(findRequiredModule(enabledModules, isPro)).toBe(expectedModuleId);
});
