import { api } from '../../store/api';

/** Only one session runs at a time, so nothing offers another while one does. */
export function useCanStart(): boolean {
  return !api.useRunningSessionQuery().data;
}
