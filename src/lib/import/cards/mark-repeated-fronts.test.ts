import { listFronts } from '../../../../test/support/long-outline';

const DIET = '# Owls\nBarn owls can swallow a vole whole.';

test('shows how each back starts where two sections have one heading', () => {
  const text = `${DIET}\n# Larks\nThey sing.\n# Owls\nTawny owls can live for twenty years.`;

  expect(listFronts(text)).toEqual(['Owls\nBarn owls can …', 'Larks', 'Owls\nTawny owls can …']);
});

test('leaves an exact repeat for the preview to flag', () => {
  expect(listFronts(`${DIET}\n${DIET}`)).toEqual(['Owls', 'Owls']);
});

test('leaves fronts that their topics distinguish', () => {
  const text = '# Owls\n## Prey\nVoles and small birds\n# Larks\n## Prey\nSeeds and small insects';

  expect(listFronts(text)).toEqual(['Prey', 'Prey']);
});
