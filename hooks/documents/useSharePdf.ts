import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { usePlatform } from '~/contexts/PlatformContext';
import { useHasProAccess } from '~/hooks/account/usePlan';
import { useShareErrorHandler } from '~/hooks/useShareErrorHandler';

/** Without Pro access, `share` opens the paywall and no PDF is made. */
export function useSharePdf(fileName: string, html: string) {
  const router = useRouter();
  const { files } = usePlatform().adapters;
  const hasProAccess = useHasProAccess();
  const { mutate, isPending } = useMutation({
    mutationFn: () => files.sharePdf(fileName, html),
    onError: useShareErrorHandler(),
  });

  const share = () => (hasProAccess ? mutate() : router.push('/paywall'));

  return { hasProAccess, isSharing: isPending, share };
}
