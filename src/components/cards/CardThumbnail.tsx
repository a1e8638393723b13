import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/theme';
import type { NoteDraft } from '@/lib/cards/card-content';
import { isImageFile } from '@/lib/media/media-file-name';

import { StoredImage } from './media/StoredImage';

type Props = { card: Pick<NoteDraft, 'frontMedia' | 'backMedia'> };

/** The first image of `card` for a list row. Renders nothing when the card has none. */
export function CardThumbnail({ card }: Props): ReactNode {
  const fileName = card.frontMedia?.find(isImageFile) ?? card.backMedia?.find(isImageFile);
  if (!fileName) return null;
  return <StoredImage fileName={fileName} contentFit="cover" style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: 10 },
});
