import { useMutation } from '@tanstack/react-query';

import { usePlatform } from '~/contexts/PlatformContext';
import { reportUnexpectedError } from '~/services/apiClient';

/** A mutation whose unexpected errors reach the crash reporter. */
export function useRequest<Result, Input = void>(
  sendRequest: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void
) {
  const { adapters } = usePlatform();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: (result) => onSuccess?.(result),
    onError: (error) => reportUnexpectedError(adapters, error),
  });
}
