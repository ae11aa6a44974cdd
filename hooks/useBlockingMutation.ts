import { useMutation } from '@tanstack/react-query';

import { waitForPaint } from '~/utils/waitForPaint';

/** A mutation whose work blocks the JavaScript thread, so it starts after the busy state shows. */
export function useBlockingMutation<Input = void>(runTask: (input: Input) => unknown) {
  return useMutation({
    async mutationFn(input: Input) {
      await waitForPaint();
      await runTask(input);
    },
    // The input can be a whole backup, which must not stay in memory.
    gcTime: 0,
  });
}
