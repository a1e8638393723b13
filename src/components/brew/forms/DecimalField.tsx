import type { ComponentProps, ReactNode } from 'react';

import { TextField } from '@/components/ui/inputs/TextField';

export function DecimalField(props: ComponentProps<typeof TextField>): ReactNode {
  return <TextField inputMode="decimal" returnKeyType="done" selectTextOnFocus {...props} />;
}
