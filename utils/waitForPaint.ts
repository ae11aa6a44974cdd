/** A frame callback runs before its frame is drawn. */
const DRAW_DURATION_MS = 30;

/** For screens only: Android suspends frames and timers while the app is in the background. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve, DRAW_DURATION_MS));
  });
}
