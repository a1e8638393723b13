/** Babel inlines a `.sql` file as a string. */
declare module '*.sql' {
  const source: string;
  export default source;
}
