declare module 'sql.js/dist/sql-wasm-browser.js' {
  export { default } from 'sql.js';
}

declare module '*.wasm' {
  const assetId: number;
  export default assetId;
}
