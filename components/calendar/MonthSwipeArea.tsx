import type { PropsWithChildren } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ACTIVATION_DISTANCE = 14;
const MIN_SWIPE_DISTANCE = 56;
/** A flick counts as the distance that it would cover in this time. */
const VELOCITY_PROJECTION_SECONDS = 0.1;
const DRAG_RATIO = 0.4;
const ENTRY_OFFSET = 40;

interface MonthSwipeAreaProps extends PropsWithChildren {
  /** Called with 1 for the next month and -1 for the previous one. */
  onSwipe(monthCount: number): void;
}

export function MonthSwipeArea({ onSwipe, children }: MonthSwipeAreaProps) {
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const gesture = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
        const monthCount = -Math.sign(distance);
        onSwipe(monthCount);
        offset.set(monthCount * ENTRY_OFFSET);
      }
      offset.set(withTiming(0, { duration: 180 }));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
