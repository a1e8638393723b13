/** The seconds that a session added to each day key, in the order in which they passed. */
export type SecondsByDay = Record<string, number>;
