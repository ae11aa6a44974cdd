import { useRouter } from 'expo-router';

/** Goes back, or to `fallbackPath` when a link opened the screen directly. */
export function useGoBack(fallbackPath = '/'): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallbackPath));
}
