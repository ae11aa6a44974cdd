import { useMemo, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** Scrolls to the topmost field that reports an error after each submit. */
export function useErrorScroll(submitCount: number) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const revealField = useMemo(() => {
    if (submitCount === 0) return null;
    let topmostY = Infinity;
    return (field: View) => {
      if (!contentRef.current) return;
      field.measureLayout(contentRef.current, (_x, y) => {
        if (y >= topmostY) return;
        topmostY = y;
        scrollRef.current?.scrollTo({ y });
      });
    };
  }, [submitCount]);

  return { scrollRef, contentRef, revealField };
}
