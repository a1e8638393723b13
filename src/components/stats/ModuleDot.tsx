import type { ReactNode } from 'react';
import { View } from 'react-native';

import { moduleColors, radii } from '@/constants/theme';
import type { ModuleId } from '@/lib/settings/settings';

type Props = { moduleId: ModuleId; diameter: number };

export function ModuleDot({ moduleId, diameter }: Props): ReactNode {
  return (
    <View
      style={{
        width: diameter,
        height: diameter,
        borderRadius: radii.pill,
        backgroundColor: moduleColors[moduleId],
      }}
    />
  );
}
