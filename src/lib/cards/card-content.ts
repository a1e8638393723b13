export const CARD_KINDS = ['basic', 'reverse', 'cloze', 'occlusion'] as const;
export type CardKind = (typeof CARD_KINDS)[number];

/** A region of the first front image, in fractions of its size. Boxes may share a `variant`. */
export type OcclusionBox = { variant: number; x: number; y: number; width: number; height: number };

/** The content that sibling cards share. */
export type NoteContent = {
  /** The heading that the card stood under, or an empty string. */
  topic: string;
  front: string;
  back: string;
  /** File names in `MediaStorage`. */
  frontMedia: string[];
  backMedia: string[];
  occlusionBoxes: OcclusionBox[];
};

/** Identifies a card among its siblings. `variant` is the cloze or box number, otherwise 0. */
export type CardVariant = { kind: CardKind; variant: number };

export type CardContent = NoteContent & CardVariant;

/** A note before it is saved. `sequenceNumber` numbers a verse, a list item or a part. */
export type NoteDraft = Pick<NoteContent, 'front' | 'back'> &
  Partial<NoteContent> & { sequenceNumber?: number | null };
