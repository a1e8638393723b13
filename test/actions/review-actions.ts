import { pressControl } from './user-actions';

/** Reveals the card on screen and presses the grade button named `gradeLabel`. */
export async function gradeCard(gradeLabel) {
  await pressControl('Reveal');
  await pressControl(new RegExp(`^${gradeLabel},`));
}
