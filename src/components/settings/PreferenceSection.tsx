import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ListSection } from '@/components/ui/lists/ListSection';
import { PickerRow } from '@/components/ui/lists/PickerRow';
import { SwitchRow } from '@/components/ui/lists/SwitchRow';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';
import { settingsSchema } from '@/lib/settings/settings';

export function PreferenceSection(): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useSetting('units');
  const shouldMixWithOtherAudio = useSetting('shouldMixWithOtherAudio');
  const updateSettings = useUpdateSettings();
  const unitOptions = settingsSchema.entries.units.wrapped.options.map((value) => ({
    label: t(`settings.preferences.unitSystems.${value}`),
    value,
  }));

  return (
    <ListSection title={t('settings.preferences.title')}>
      <PickerRow
        label={t('settings.preferences.units')}
        options={unitOptions}
        value={unitSystem}
        onChange={(units) => updateSettings({ units })}
      />
      <SwitchRow
        title={t('settings.preferences.mixAudio')}
        subtitle={t(
          Platform.OS === 'ios'
            ? 'settings.preferences.mixAudioHint'
            : 'settings.preferences.mixAudioAndroidHint',
        )}
        isOn={shouldMixWithOtherAudio}
        onChange={(isOn) => updateSettings({ shouldMixWithOtherAudio: isOn })}
      />
    </ListSection>
  );
}
