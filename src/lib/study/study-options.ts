/** The study toggles, which each set stores for itself. */
export type StudyOptions = {
  shouldHideAnswer: boolean;
  shouldSwapSides: boolean;
  isFlipMode: boolean;
  isFirstLetterMode: boolean;
  shouldShuffle: boolean;
};

export const DEFAULT_STUDY_OPTIONS: StudyOptions = {
  shouldHideAnswer: false,
  shouldSwapSides: false,
  isFlipMode: false,
  isFirstLetterMode: false,
  shouldShuffle: false,
};
