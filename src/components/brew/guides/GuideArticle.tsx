import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { moduleColors, spacing } from '@/constants/theme';
import { GUIDES, type Guide } from '@/lib/brew/guides';

import { getGuideHref } from '../brew-navigation';
import { GuideFigure } from './GuideFigure';

type Props = { guide: Guide };

export function GuideArticle({ guide }: Props): ReactNode {
  const { t } = useTranslation();
  const otherGuides = GUIDES.filter(({ id }) => id !== guide.id);

  return (
    <ScrollContent>
      <Text variant="lead" style={styles.introduction}>
        {guide.introduction}
      </Text>
      <GuideFigure guide={guide} />
      <BlurSurface style={styles.body}>
        {guide.sections.map(({ heading, paragraphs }) => (
          <View key={heading} style={styles.section}>
            <Text role="heading" variant="heading">
              {heading}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} style={styles.paragraph}>
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
      </BlurSurface>
      <ListSection title={t('brew.guides.fixes')}>
        {guide.fixes.map(({ symptom, fix }) => (
          <View key={symptom} accessible style={styles.fix}>
            <Text variant="bodyStrong" color={moduleColors.brew}>
              {symptom}
            </Text>
            <Text variant="secondary">{fix}</Text>
          </View>
        ))}
      </ListSection>
      <ListSection title={t('brew.guides.next')}>
        {otherGuides.map(({ id, title, summary }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={summary}
            onPress={() => router.replace(getGuideHref(id))}
          />
        ))}
      </ListSection>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  introduction: { marginHorizontal: spacing.xs, marginBottom: spacing.sm },
  body: { padding: spacing.xl, gap: spacing.xxl },
  section: { gap: spacing.md },
  paragraph: { lineHeight: 27 },
  fix: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.xxs },
});
