import { screen } from '@testing-library/react-native';

import { saveCustomTea } from '@/db/brew/custom-teas';

import { dragSlider, enterText, pressButtons, pressControl } from '../actions/user-actions';
import { buildTeaPlan, seedTeaTimer } from '../builders/brew-builders';
import { renderApp } from '../support/render-app';

function renderTea(options?) {
  return renderApp({ isPro: true, path: '/brew/tea', ...options });
}

describe('tea', () => {
  const seedCustomTea = (transaction) =>
    saveCustomTea(transaction, {
      ...buildTeaPlan('oolong', 'gongfu'),
      name: 'Rou Gui',
      gramsPer100ml: 7,
    });

  test('switches oolong to 5 g in a gaiwan for gongfu', async () => {
    await renderTea();
    await pressControl(/^Oolong,/, 'radio');

    await pressControl('Gongfu', 'radio');

    expect(screen.getByLabelText('Leaf: 5 g')).toBeOnTheScreen();
  });

  test('saves adjusted values as a custom tea', async () => {
    await renderTea();
    await pressControl(/^Adjust,/);
    await dragSlider('Leaf', 2);
    await dragSlider('Water', 70);
    await dragSlider('First steep', 90);
    await pressButtons(['Done', 'Save as your own tea']);
    await enterText('Name', 'Longjing');

    await pressControl('Save');

    expect(screen.getByRole('radio', { name: 'Longjing, 70 °C · 1:30, 5 g' })).toBeChecked();
  });

  test('returns to the type of a deleted custom tea', async () => {
    await renderTea({ seed: seedCustomTea });
    await pressControl(/^Rou Gui,/, 'radio');
    await pressControl('Delete this tea');

    await pressControl('Delete tea');

    expect(screen.getByLabelText('Leaf: 5 g')).toBeOnTheScreen();
  });

  test('opens a saved 10 ml as valid ounces', async () => {
    await renderTea({ settings: { units: 'oz', brew: { teaVolumeMl: 10 } } });

    expect(screen.getByLabelText('Vessel volume')).toHaveDisplayValue('0.4');
  });

  test('replaces a finished tea without asking', async () => {
    await renderTea({ seed: (transaction) => seedTeaTimer(transaction, 600) });

    await pressControl('Start');

    expect(screen.getByRole('timer')).toHaveTextContent('2:00');
  });

  test('shows the temperature of a listed tea in both scales', async () => {
    await renderTea();

    await pressControl('Black, 93 °C · 4:00, 3 g', 'radio');

    expect(screen.getByText('93 °C')).toBeOnTheScreen();
    expect(screen.getByText('or 199 °F')).toBeOnTheScreen();
  });

  test.each([
    ['g_ml', '750'],
    ['oz', '24'],
  ])('fills in a preset volume in %s', async (units, expectedText) => {
    await renderTea({ settings: { units } });

    await pressControl('Teapot', 'radio');

    expect(screen.getByLabelText('Vessel volume')).toHaveDisplayValue(expectedText);
  });

  test('disables Start for a volume past the limit', async () => {
    await renderTea();

    await enterText('Vessel volume', '2001');

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  test('reopens with the last values', async () => {
    await renderTea();
    await pressControl(/^Sencha,/, 'radio');
    await enterText('Vessel volume', '200');

    await pressControl('Back');
    await pressControl('Tea');

    expect(screen.getByLabelText('Leaf: 4.4 g')).toBeOnTheScreen();
  });
});
