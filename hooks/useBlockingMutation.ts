import { useMutation } from '@tanstack/react-query';

/** Long enough for React to commit and the busy state to be drawn. */
const PAINT_DELAY_MS = 50;

/** A mutation whose work blocks the JavaScript thread, so it starts after the busy state shows. */
export function useBlockingMutation<Input = void>(runTask: (input: Input) => unknown) {
  return useMutation({
    async mutationFn(input: Input) {
      await new Promise((resolve) => setTimeout(resolve, PAINT_DELAY_MS));
      await runTask(input);
    },
    // The input can be a whole backup, which must not stay in memory.
    gcTime: 0,
  });
}
