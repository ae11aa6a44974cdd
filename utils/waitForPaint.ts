/** Long enough for React to commit and for the result to be drawn. */
const PAINT_DELAY_MS = 50;

/** For screens only: Android suspends timers while the app is in the background. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, PAINT_DELAY_MS));
}
