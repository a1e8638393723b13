import { render, screen } from '@testing-library/react-native';

import { OverlayTitle } from './OverlayTitle';

test.each([
  ['Delete “Pharmacokinetics”?', 1],
  ['Delete “Biology”?', 1.5],
])('limits the font scale of %s to %d', (title, expectedScale) => {
  render(<OverlayTitle lineWidth={200}>{title}</OverlayTitle>);

  expect(screen.getByRole('heading')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
