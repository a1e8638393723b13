import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/ui/content/IconBadge';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { ListSection } from '@/components/ui/lists/ListSection';
import { NameRow } from '@/components/ui/lists/NameRow';
import { icons, moduleIcons } from '@/constants/icons';
import { colors, moduleColors, spacing } from '@/constants/theme';
import { listSetChoices } from '@/db/library/set-choices';
import { useQuery } from '@/hooks/runtime/use-query';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { describeSkippedCards, describeSkippedMedia } from '@/i18n/describe-anki-import';
import type { AnkiImportReport } from '@/stores/anki/anki-import-store';

import { OpenLibraryButton } from './OpenLibraryButton';
import { SkippedGroupRow } from './SkippedGroupRow';

const MAX_LISTED_SET_COUNT = 8;

type Props = { report: AnkiImportReport };

export function ImportReportScreen({ report }: Props): ReactNode {
  const { t } = useTranslation();
  const { cardCount, setIds, skippedCards, skippedMedia } = report;
  const sets = useQuery(listSetChoices).filter(({ id }) => setIds.has(id));
  const unlistedCount = sets.length - MAX_LISTED_SET_COUNT;
  const skippedGroups = [
    ...describeSkippedCards(skippedCards),
    ...describeSkippedMedia(skippedMedia),
  ];
  const title = t('anki.result.title', { count: cardCount });
  useAnnouncement(title);

  return (
    <Screen
      header={<Header title={t('anki.title')} fallbackHref="/library" />}
      footer={<OpenLibraryButton />}
    >
      <ScrollContent>
        <BlurSurface style={styles.summary}>
          <View style={styles.badge}>
            <IconBadge
              symbol={cardCount > 0 ? icons.check : icons.warning}
              color={cardCount > 0 ? moduleColors.study : colors.warning}
              size={56}
            />
          </View>
          <Text role="heading" variant="heading" isCentered>
            {title}
          </Text>
          <Text variant="secondary" isCentered>
            {t(skippedGroups.length > 0 ? 'anki.result.partial' : 'anki.result.complete')}
          </Text>
        </BlurSurface>
        {skippedGroups.length > 0 && (
          <ListSection title={t('anki.result.leftOut')}>
            {skippedGroups.map((group) => (
              <SkippedGroupRow key={group.title} group={group} />
            ))}
          </ListSection>
        )}
        {sets.length > 0 && (
          <ListSection
            title={t('anki.result.sets')}
            footnote={
              unlistedCount > 0 ? t('anki.result.moreSets', { count: unlistedCount }) : undefined
            }
          >
            {sets.slice(0, MAX_LISTED_SET_COUNT).map(({ id: setId, name, folderName }) => (
              <NameRow
                key={setId}
                title={name}
                subtitle={folderName === name ? undefined : folderName}
                symbol={moduleIcons.study}
                symbolColor={moduleColors.study}
                onPress={() => router.push({ pathname: '/sets/[setId]', params: { setId } })}
              />
            ))}
          </ListSection>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, padding: spacing.xl },
  badge: { alignSelf: 'center', marginBottom: spacing.sm },
});
