const MINIMUM_FRAME_WINDOW_WIDTH = 760;

export function needsPhoneFrame(): boolean {
  return !window.frameElement && window.innerWidth >= MINIMUM_FRAME_WINDOW_WIDTH;
}

/** Loads this page again in an iframe, so that sheets and window dimensions have a phone's size. */
export function mountPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.title = 'Rendeu';
  frame.src = location.href;
  // The address bar keeps only the first route, which a reload must not reopen.
  history.replaceState(null, '', '/');
  document.body.className = 'phone-frame';
  document.body.replaceChildren(frame);
}
