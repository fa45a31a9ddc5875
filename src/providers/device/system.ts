import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { openSettings } from 'react-native-permissions';
import { bestEffort } from '../../helpers/errors';
import type { System } from '../../types/services';

const KEEP_AWAKE_TAG = 'canebook';

export const deviceSystem: System = {
  openSettings: () => openSettings(),

  keepAwake() {
    const activation = bestEffort(activateKeepAwakeAsync(KEEP_AWAKE_TAG));
    return () => void bestEffort(activation.then(() => deactivateKeepAwake(KEEP_AWAKE_TAG)));
  },

  onBackground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') listener();
    });
    return () => subscription.remove();
  },
};
