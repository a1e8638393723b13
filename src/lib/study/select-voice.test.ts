import { selectVoice } from './select-voice';

function buildVoice(identifier, language, quality = 'Default') {
  return { identifier, language, quality };
}

test.each([
  ['the voice of the same region', buildVoice('other', 'es-ES', 'Enhanced'), 'es-MX', 'Default'],
  ['an enhanced voice', buildVoice('other', 'es-MX'), 'es-MX', 'Enhanced'],
  ['a natural voice', buildVoice('com.apple.eloquence.es-MX.Eddy', 'es-MX'), 'es-ES', 'Default'],
])('prefers %s', (_, otherVoice, language, quality) => {
  const voices = [otherVoice, buildVoice('expected', language, quality)];

  expect(selectVoice(voices, 'es-MX').identifier).toBe('expected');
});

test('never selects a network voice', () => {
  expect(selectVoice([buildVoice('es-es-x-eea-network', 'es-ES')], 'es-ES')).toBeUndefined();
});

test('never selects a voice of another language', () => {
  expect(selectVoice([buildVoice('english', 'en-US')], 'ja-JP')).toBeUndefined();
});

test('accepts the obsolete Android code for Hebrew', () => {
  expect(selectVoice([buildVoice('hebrew', 'iw-IL')], 'he-IL').identifier).toBe('hebrew');
});
