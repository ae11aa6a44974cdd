import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

/** One row of chips that scrolls to the screen's edges. */
export function ChipScroller({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5">
      {children}
    </ScrollView>
  );
}
