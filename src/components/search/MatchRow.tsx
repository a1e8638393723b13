import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardThumbnail } from '@/components/cards/CardThumbnail';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { icons, moduleIcons } from '@/constants/icons';
import { colors, spacing } from '@/constants/theme';
import type { SearchMatch } from '@/db/search/search-library';
import { getSpokenText } from '@/lib/cards/spoken-text';
import { isImageFile } from '@/lib/media/media-file-name';
import type { SearchQuery } from '@/lib/search/search-query';

import { Excerpt } from './Excerpt';

type Props = { match: SearchMatch; query: SearchQuery };

function openMatch({ kind, id }: SearchMatch): void {
  if (kind === 'set') router.navigate({ pathname: '/sets/[setId]', params: { setId: id } });
  else router.navigate({ pathname: '/cards/[cardId]', params: { cardId: id } });
}

export const MatchRow = memo(function MatchRow({ match, query }: Props): ReactNode {
  const { t } = useTranslation();
  const { kind, topic = '', body, frontMedia = [], parentName } = match;
  const title =
    match.title || t(frontMedia.some(isImageFile) ? 'cards.image.title' : 'cards.sound.title');
  return (
    <Row
      aria-label={getSpokenText([topic, title, body, parentName].filter(Boolean).join(', '))}
      onPress={() => openMatch(match)}
    >
      <View style={styles.labels}>
        {topic !== '' && <Excerpt text={topic} query={query} variant="caption" />}
        <Excerpt text={title} query={query} variant="bodyStrong" />
        {body !== '' && <Excerpt text={body} query={query} variant="secondary" />}
        <View style={styles.parent}>
          <Icon
            symbol={kind === 'set' ? icons.folder : moduleIcons.study}
            size={14}
            color={colors.textSecondary}
          />
          <Text variant="footnote" numberOfLines={1} style={styles.parentName}>
            {parentName}
          </Text>
        </View>
      </View>
      <CardThumbnail card={match} />
      <Icon symbol={icons.chevronRight} size={13} color={colors.textSecondary} />
    </Row>
  );
});

const styles = StyleSheet.create({
  labels: { flex: 1, gap: spacing.xxs },
  parent: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  parentName: { flexShrink: 1 },
});
