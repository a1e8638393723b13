import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImagePickerSheet } from '@/components/cards/media/ImagePickerSheet';
import { Chip } from '@/components/ui/buttons/Chip';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { MAX_BOOK_TITLE_LENGTH } from '@/lib/pacer/book';

import { BookCover } from './BookCover';

type Props = {
  title: string;
  coverFileName: string | null;
  onChange: (coverFileName: string | null) => void;
};

export function CoverField({ title, coverFileName, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectCover([fileName]: [string, ...string[]]): void {
    setIsPickerOpen(false);
    onChange(fileName);
  }

  return (
    <View style={styles.row}>
      <BookCover
        book={{ title: title.slice(0, MAX_BOOK_TITLE_LENGTH), coverFileName }}
        width={72}
      />
      <View style={styles.actions}>
        <Chip
          label={t(coverFileName ? 'pacer.books.form.changeCover' : 'pacer.books.form.addCover')}
          symbol={icons.camera}
          onPress={() => setIsPickerOpen(true)}
        />
        {coverFileName && (
          <Chip
            label={t('pacer.books.form.removeCover')}
            symbol={icons.trash}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {isPickerOpen && (
        <ImagePickerSheet
          title={t('pacer.books.form.cover')}
          onPick={selectCover}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
  actions: { flex: 1, alignItems: 'flex-start' },
});
