import { listSides } from '../../../../test/support/short-outline';

test('splits options with periods that share one line', () => {
  expect(listSides('1. Which hoots?\nA. Lark B. Owl C. Rook\nAnswer: B')).toEqual([
    ['Which hoots?\nA) Lark\nB) Owl\nC) Rook', 'B) Owl'],
  ]);
});

test.each(['A．云雀  B．猫头鹰', 'A、云雀 B、猫头鹰', 'A.云雀 B.猫头鹰'])(
  'splits %s',
  (options) => {
    expect(listSides(`1. 哪种鸟在夜间叫？\n${options}\n答案：B`)).toEqual([
      ['哪种鸟在夜间叫？\nA) 云雀\nB) 猫头鹰', 'B) 猫头鹰'],
    ]);
  },
);

test('does not split the initials of two names', () => {
  expect(listSides('## Authors\nA. Lee and B. Kim')).toEqual([['Authors', 'A. Lee and B. Kim']]);
});
