/**
 * The frames of couple.html share the tab's history, so going back on one phone could navigate the
 * other. A frame therefore adds no entries, and the router's own state handles going back.
 */
export function isolateFrameHistory() {
  if (window === window.top) return;
  window.history.pushState = window.history.replaceState;
  window.history.go = () => {};
}
