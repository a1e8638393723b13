import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ui/lists/ListSection';
import { SwitchRow } from '@/components/ui/lists/SwitchRow';
import { moduleIcons } from '@/constants/icons';
import { moduleColors } from '@/constants/theme';
import { useIsPro } from '@/hooks/pro/use-pro';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';
import { findRequiredModule } from '@/lib/settings/required-module';
import { MODULE_IDS, type ModuleId } from '@/lib/settings/settings';

export function ModuleSection(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useRuntime();
  const enabledModules = useSetting('enabledModules');
  const updateSettings = useUpdateSettings();
  const requiredModuleId = findRequiredModule(enabledModules, useIsPro());
  const requiredModuleHint = t(
    enabledModules.length === 1 ? 'settings.modules.lastModule' : 'settings.modules.lastFreeModule',
  );

  function setModuleEnabled(moduleId: ModuleId, isEnabled: boolean): void {
    const otherModules = enabledModules.filter((enabledId) => enabledId !== moduleId);
    const nextModules = isEnabled ? [...otherModules, moduleId] : otherModules;
    if (moduleId === requiredModuleId)
      showToast({ message: t('settings.modules.lastModuleToast') });
    else updateSettings({ enabledModules: nextModules });
  }

  return (
    <ListSection title={t('settings.modules.title')} footnote={t('settings.modules.footnote')}>
      {MODULE_IDS.map((moduleId) => (
        <SwitchRow
          key={moduleId}
          title={t(`common.modules.${moduleId}`)}
          subtitle={moduleId === requiredModuleId ? requiredModuleHint : undefined}
          symbol={moduleIcons[moduleId]}
          symbolColor={moduleColors[moduleId]}
          isOn={enabledModules.includes(moduleId)}
          onChange={(isEnabled) => setModuleEnabled(moduleId, isEnabled)}
        />
      ))}
    </ListSection>
  );
}
