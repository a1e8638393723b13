import { buildAnkiPackage } from '../../dev/anki-package/build-anki-package';

/** Builds a package and gives it to the file picker that `buttonName` opens. */
export async function uploadAnkiPackage(page, packageOptions, buttonName = 'Choose a file') {
  const buffer = Buffer.from(await buildAnkiPackage(packageOptions));
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).first().click();
  await (
    await fileChooser
  ).setFiles({ name: 'Semester 2.apkg', mimeType: 'application/zip', buffer });
}
