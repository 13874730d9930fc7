/**
 * Runs in the page, before the app. A browser goes back some time after it is asked to, so its address lags behind the
 * navigator, and a relaunch meanwhile opens the screen that was left. This history goes back at once, as a phone does.
 */
export function goBackAtOnce() {
  const show = history.replaceState.bind(history);
  const present = () => ({ state: history.state, url: location.href });
  const entries = [present()];
  let index = 0;

  Object.defineProperty(history, 'length', { get: () => entries.length });
  history.replaceState = (state, title, url) => {
    show(state, title, url);
    entries[index] = present();
  };
  history.pushState = (state, title, url) => {
    entries.length = ++index;
    history.replaceState(state, title, url);
  };
  history.go = (steps = 0) => {
    if (!entries[index + steps]) return;
    const { state, url } = entries[(index += steps)];
    show(state, '', url);
    queueMicrotask(() => dispatchEvent(new PopStateEvent('popstate', { state })));
  };
  history.back = () => history.go(-1);
}
