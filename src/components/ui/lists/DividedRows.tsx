import { Children, type ReactNode } from 'react';

import { Divider } from './Divider';

type Props = { children: ReactNode };

/** Renders a divider above each row, including the first. */
export function DividedRows({ children }: Props): ReactNode {
  return Children.map(
    children,
    (row) =>
      row && (
        <>
          <Divider />
          {row}
        </>
      ),
  );
}
