export const QUESTION = '1. Which bird hunts at night?\nA. Lark\nB. Owl\nC. Nightjar';
/** The expected front of `QUESTION`. */
export const FRONT = 'Which bird hunts at night?\nA) Lark\nB) Owl\nC) Nightjar';
