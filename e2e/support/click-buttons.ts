/** Returns a step that clicks the buttons with exactly these accessible `names`, in order. */
export function clickButtons(...names) {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name, exact: true }).click();
  };
}
