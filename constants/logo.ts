/** The pin-with-clock mark, in a 100 × 100 view box. */
export const LOGO_PATHS = {
  pin: 'M50 17a25 25 0 0 0-25 25c0 14.5 14.5 31.5 22.3 39.8a3.7 3.7 0 0 0 5.4 0C60.5 73.5 75 56.5 75 42a25 25 0 0 0-25-25Z',
  clockHands: 'M50 29.5V43l9.5 6',
};
