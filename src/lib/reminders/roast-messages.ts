import roastMessages from '../../content/roast-messages.json';

/** Returns the message at the non-negative `index`, wrapping around after the last one. */
export function getRoastMessage(index: number): string {
  const message = roastMessages[index % roastMessages.length];
  if (message === undefined) {
    throw new RangeError(`index must be a non-negative integer, received ${index}`);
  }
  return message;
}
