import { bestEffort } from '../../src/helpers/errors';
import type { System } from '../../src/types/services';

export const browserSystem: System = {
  openSettings() {
    alert(
      'A phone opens its settings here. In a browser, allow the microphone from the address bar.',
    );
    return Promise.resolve();
  },

  keepAwake() {
    const request = navigator.wakeLock.request().catch(() => null);
    return () => void bestEffort(request.then((lock) => lock?.release()));
  },

  onBackground(listener) {
    const onChange = (): void => {
      if (document.hidden) listener();
    };
    document.addEventListener('visibilitychange', onChange);
    return () => document.removeEventListener('visibilitychange', onChange);
  },
};
