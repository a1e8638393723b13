import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldError } from '@/components/ui/inputs/FieldError';
import { TextField } from '@/components/ui/inputs/TextField';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { icons } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';
import { FIRST_PAGE, MAX_PAGE } from '@/lib/timer/pacer';

type Props = {
  text: string;
  onChangeText: (text: string) => void;
  defaultPage: number;
  isValid: boolean;
};

export function StartPageField({ text, onChangeText, defaultPage, isValid }: Props): ReactNode {
  const { t } = useTranslation();
  const label = t('pacer.setup.startPage');

  return (
    <>
      <ListSection>
        <ListRow
          title={label}
          symbol={icons.bookmark}
          trailing={
            <TextField
              label={label}
              isLabelHidden
              value={text}
              onChangeText={onChangeText}
              placeholder={String(defaultPage)}
              inputMode="numeric"
              returnKeyType="done"
              selectTextOnFocus
              style={styles.input}
            />
          }
        />
      </ListSection>
      {!isValid && (
        <FieldError message={t('pacer.pageError', { min: FIRST_PAGE, max: MAX_PAGE })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    width: 104,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
    textAlign: 'center',
  },
});
