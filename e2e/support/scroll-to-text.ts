/** Scrolls the element with exactly `text` to the top of its scroll view. */
export function scrollToText(page, text) {
  return page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}
