import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ui/lists/ListSection';
import { SwitchRow } from '@/components/ui/lists/SwitchRow';
import { moduleIcons } from '@/constants/icons';
import { moduleColors } from '@/constants/theme';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';
import { MODULE_IDS, type ModuleId } from '@/lib/settings/settings';

export function ModuleSection(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useRuntime();
  const enabledModules = useSetting('enabledModules');
  const updateSettings = useUpdateSettings();
  const lastModuleId = enabledModules.length === 1 ? enabledModules[0] : undefined;

  function setModuleEnabled(moduleId: ModuleId, isEnabled: boolean): void {
    const otherModules = enabledModules.filter((enabledId) => enabledId !== moduleId);
    const nextModules = isEnabled ? [...otherModules, moduleId] : otherModules;
    if (nextModules.length === 0) showToast({ message: t('settings.modules.lastModuleToast') });
    else updateSettings({ enabledModules: nextModules });
  }

  return (
    <ListSection title={t('settings.modules.title')} footnote={t('settings.modules.footnote')}>
      {MODULE_IDS.map((moduleId) => (
        <SwitchRow
          key={moduleId}
          title={t(`common.modules.${moduleId}`)}
          subtitle={moduleId === lastModuleId ? t('settings.modules.lastModule') : undefined}
          symbol={moduleIcons[moduleId]}
          symbolColor={moduleColors[moduleId]}
          isOn={enabledModules.includes(moduleId)}
          onChange={(isEnabled) => setModuleEnabled(moduleId, isEnabled)}
        />
      ))}
    </ListSection>
  );
}
