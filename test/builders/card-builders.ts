export function buildCardContent(overrides = {}) {
  return {
    kind: 'basic',
    variant: 0,
    topic: '',
    front: 'Question',
    back: 'Answer',
    frontMedia: [],
    backMedia: [],
    occlusionBoxes: [],
    ...overrides,
  };
}
