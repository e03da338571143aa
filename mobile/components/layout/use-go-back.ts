import { useRouter } from 'expo-router';

/** Goes back, or to Home when the screen was opened directly by a link or a notification. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
