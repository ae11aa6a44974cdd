import { useNavigationContainerRef, useRouter } from 'expo-router';

/** Goes back, or to `fallbackPath` when a link opened the screen directly. */
export function useGoBack(fallbackPath = '/'): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallbackPath));
}

/**
 * Goes back in the render that shows a save. `router.back()` takes effect one render later, in
 * which the saved form would read its queries and render again.
 */
export function useLeaveSavedForm(): () => void {
  const navigation = useNavigationContainerRef();
  const goBack = useGoBack();
  return () => (navigation.canGoBack() ? navigation.goBack() : goBack());
}
