import { screen } from '@testing-library/react-native';

import { pressControl } from '../actions/user-actions';
import { renderApp } from '../support/render-app';

/** Home reads the locale while it renders, so a failing `getLocale` crashes it. */
function failLocale(services) {
  jest.spyOn(services.device, 'getLocale').mockImplementation(() => {
    throw new Error('getLocale failed');
  });
}

let consoleErrorSpy;

beforeAll(() => {
  consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterAll(() => {
  consoleErrorSpy.mockRestore();
});

test('shows the crash screen when a screen throws', async () => {
  await renderApp({ configure: failLocale });

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('renders the screen again on Retry', async () => {
  const { services } = await renderApp({ configure: failLocale });
  services.device.getLocale.mockRestore();

  await pressControl('Retry');

  expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
});
