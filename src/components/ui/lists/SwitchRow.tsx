import type { ReactNode } from 'react';

import { SwitchIndicator } from '@/components/ui/inputs/SwitchIndicator';

import { ListRow, type ListRowProps } from './ListRow';

type Props = Pick<ListRowProps, 'title' | 'subtitle' | 'symbol' | 'symbolColor'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
      hasChevron={false}
      {...rowProps}
    />
  );
}
