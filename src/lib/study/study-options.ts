import * as v from 'valibot';

export const studyOptionsSchema = v.object({
  shouldHideAnswer: v.boolean(),
  shouldSwapSides: v.boolean(),
  isFlipMode: v.boolean(),
  isFirstLetterMode: v.boolean(),
  shouldShuffle: v.boolean(),
});

export type StudyOptions = v.InferOutput<typeof studyOptionsSchema>;

export const DEFAULT_STUDY_OPTIONS: StudyOptions = {
  shouldHideAnswer: false,
  shouldSwapSides: false,
  isFlipMode: false,
  isFirstLetterMode: false,
  shouldShuffle: false,
};
