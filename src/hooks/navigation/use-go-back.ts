import { router, useNavigation, type Href } from 'expo-router';

/** Returns a function that leaves the screen, for `fallbackHref` when a deep link opened it. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  const navigation = useNavigation();
  return () => {
    // The second tap of a double tap arrives while the screen is already leaving.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace(fallbackHref);
  };
}
