import { listBacks } from '../../../../test/support/short-outline';

const PARTS = '(a) Soft feathers damp the sound.\n(b) Broad wings need few beats.';

test.each(['Q5. ', '### Q5. '])(
  'reads the parts of a worked answer below %j as its back',
  (label) => {
    expect(listBacks(`${label}Explain silent flight.\n${PARTS}`)).toEqual([PARTS]);
  },
);

test('leaves the back empty if the parts are tasks themselves', () => {
  expect(
    listBacks('Q5. Explain silent flight.\n(a) Describe a feather.\n(b) Describe a wing.'),
  ).toEqual(['']);
});

test('reads the parts as options if a key follows', () => {
  expect(listBacks(`Q5. Explain silent flight.\n${PARTS}\nAnswer: a`)).toEqual([
    'A) Soft feathers damp the sound.',
  ]);
});
