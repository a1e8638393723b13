import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openNewBookForm } from '@/components/pacer/books/book-navigation';
import { BookGrid } from '@/components/pacer/books/BookGrid';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { SegmentedControl } from '@/components/ui/inputs/SegmentedControl';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { icons } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';
import type { BookStatus } from '@/db/pacer/books';

const STATUSES: BookStatus[] = ['reading', 'finished'];

export default function BookshelfScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<BookStatus>('reading');

  return (
    <Screen
      header={
        <Header title={t('pacer.books.title')} fallbackHref="/pacer">
          <IconButton symbol={icons.add} label={t('pacer.books.new')} onPress={openNewBookForm} />
        </Header>
      }
      isSceneCalm
    >
      <View style={styles.control}>
        <SegmentedControl
          label={t('pacer.books.title')}
          options={STATUSES.map((value) => ({ label: t(`pacer.books.statuses.${value}`), value }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <BookGrid key={status} status={status} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xs },
});
