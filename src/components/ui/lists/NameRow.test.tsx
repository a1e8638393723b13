import { render, screen } from '@testing-library/react-native';

import { ViewportContext } from '@/hooks/ui/use-viewport';

import { NameRow } from './NameRow';

// The preset's font scale is 2.
test.each([
  ['Pharmacokinetics in practice', 1],
  ['Cell structure in practice', 4],
])('limits the title "%s" to a line count of %i', (title, expectedLineCount) => {
  render(
    <ViewportContext value={{ width: 390, height: 844 }}>
      <NameRow title={title} />
    </ViewportContext>,
  );

  expect(screen.getByText(title)).toHaveProp('numberOfLines', expectedLineCount);
});
