import { Image } from 'expo-image';
import type { TFunction } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardText } from '@/components/cards/CardText';
import { Badge } from '@/components/ui/content/Badge';
import { icons } from '@/constants/icons';
import { colors, radii, spacing } from '@/constants/theme';
import { renderNoteText } from '@/lib/cards/render-card';
import { getMediaKind } from '@/lib/media/media-file-name';
import { collapseWhitespace } from '@/lib/text/collapse-whitespace';
import type { SampleNote } from '@/stores/anki/read-sample-notes';

const THUMBNAIL_SIZE = 56;

type BadgeProps = ComponentProps<typeof Badge>;

/** Names what the note holds beyond its text and thumbnail. */
function listBadges({ content, cards, thumbnailUri }: SampleNote, t: TFunction): BadgeProps[] {
  const mediaKinds = [...content.frontMedia, ...content.backMedia].map(getMediaKind);
  const cardKinds = cards.map(({ kind }) => kind);
  const count = cards.length;

  const badges: BadgeProps[] = [];
  if (cardKinds.includes('reverse')) {
    badges.push({ label: t('anki.samples.reverse'), symbol: icons.swap });
  } else if (cardKinds.includes('occlusion')) {
    badges.push({ label: t('anki.samples.occlusion', { count }), symbol: icons.occlusion });
  } else if (count > 1) {
    badges.push({ label: t('common.cardCount', { count }) });
  }
  if (mediaKinds.includes('image') && thumbnailUri === null) {
    badges.push({ label: t('anki.samples.image'), symbol: icons.image });
  }
  if (mediaKinds.includes('sound')) {
    badges.push({ label: t('anki.samples.sound'), symbol: icons.speaker });
  }
  return badges;
}

type Props = { note: SampleNote };

export function SampleCard({ note }: Props): ReactNode {
  const { t } = useTranslation();
  const front = collapseWhitespace(note.content.front);
  const back = collapseWhitespace(note.content.back);
  const badges = listBadges(note, t);

  return (
    <View style={styles.card}>
      <View style={styles.sides}>
        {front !== '' && (
          <CardText segments={renderNoteText(front)} variant="bodyStrong" numberOfLines={3} />
        )}
        {back !== '' && (
          <CardText segments={renderNoteText(back)} variant="secondary" numberOfLines={3} />
        )}
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </View>
      {note.thumbnailUri && (
        <Image
          source={{ uri: note.thumbnailUri }}
          accessibilityLabel={t('anki.samples.image')}
          cachePolicy="none"
          style={styles.thumbnail}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.sheen,
  },
  sides: { flex: 1, gap: spacing.xxs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginVertical: spacing.xxs },
  // A transparent diagram needs a light backing.
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: 10,
    backgroundColor: colors.text,
  },
});
