/** Rolls back a transaction that would store more cards than the free tier allows. */
export class CardLimitError extends Error {
  constructor(cardTotal: number, cardLimit: number) {
    super(`cardTotal must be at most ${cardLimit} without Pro, received ${cardTotal}`);
    this.name = 'CardLimitError';
  }
}
