import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { StoredImage } from '@/components/cards/media/StoredImage';
import { RuntimeContext } from '@/hooks/runtime/use-runtime';

import { runAndSettle } from '../actions/user-actions';

const RUNTIME = { services: { mediaStorage: { getUri: async () => 'file:///media/cell.png' } } };

test('selects the decoding that keeps the most resolution that the platform can draw', async () => {
  const expectedProps = {
    android: { contentFit: 'fill', allowDownscaling: true },
    ios: { contentFit: 'contain', allowDownscaling: false },
  };

  render(
    <RuntimeContext value={RUNTIME}>
      <StoredImage fileName="cell.png" contentFit="contain" style={null} />
    </RuntimeContext>,
  );
  await runAndSettle(() => {});

  expect(screen.UNSAFE_getByType(Image).props).toMatchObject(expectedProps[Platform.OS]);
});
