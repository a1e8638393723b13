import { cards, srsStates } from '@/db/schema/library';
import { answerLogs } from '@/db/schema/study';
import { trashedCards, trashedSrsStates } from '@/db/schema/trash';

/** Maps the identifier of each card in the library or the trash to the state that the model tracks. */
export function readCardStates(database) {
  const selectRows = (...tables) => tables.flatMap((table) => database.select().from(table).all());
  const schedules = selectRows(srsStates, trashedSrsStates);
  const answers = selectRows(answerLogs);
  const cardStates = selectRows(cards, trashedCards).map((card) => ({
    id: card.id,
    setId: card.setId,
    trashEntryId: card.entryId ?? null,
    importKey: card.importKey,
    front: card.front,
    back: card.back,
    media: [...card.frontMedia, ...card.backMedia],
    isSuspended: card.isSuspended,
    missBitmask: card.missBitmask,
    answerCount: answers.filter(({ cardId }) => cardId === card.id).length,
    intervalDays: schedules.find(({ cardId }) => cardId === card.id)?.intervalDays ?? 0,
  }));
  return Object.fromEntries(cardStates.map((state) => [state.id, state]));
}

/** Holds the expected result of `readCardStates`. Each action declares the cards that it changes. */
export function createLibraryModel(database) {
  const model = {
    cardStates: {},

    listCards: (isMatch) => Object.values(model.cardStates).filter(isMatch),

    listLibraryCards: () => model.listCards(({ trashEntryId }) => trashEntryId === null),

    updateCards(changedCards, changes) {
      for (const { id } of changedCards) {
        model.cardStates[id] = { ...model.cardStates[id], ...changes };
      }
    },

    deleteCards(deletedCards) {
      for (const { id } of deletedCards) delete model.cardStates[id];
    },

    /** Copies `fields`, which the model does not predict, from the database. */
    syncFields(changedCards, fields) {
      const actualStates = readCardStates(database);
      for (const card of changedCards) {
        const values = fields.map((field) => [field, actualStates[card.id]?.[field]]);
        model.updateCards([card], Object.fromEntries(values));
      }
    },

    /** Adds the cards that only the database has, and returns them. */
    syncNewCards() {
      const actualStates = Object.values(readCardStates(database));
      const newCards = actualStates.filter(({ id }) => !(id in model.cardStates));
      for (const card of newCards) model.cardStates[card.id] = card;
      return newCards;
    },
  };
  return model;
}
