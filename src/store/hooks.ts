import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import type { Services } from '../types/services';
import { api, LOG_TAG } from './api';
import type { Dispatch, State } from './store';

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<State>();

type Perform = <Args extends unknown[], Result>(
  operation: (services: Services, ...args: Args) => Promise<Result>,
  ...args: Args
) => Promise<Result>;

/** The one write path: runs an operation, then refreshes what is on screen. */
export function usePerform(): Perform {
  const dispatch = useAppDispatch();
  return (operation, ...args) =>
    dispatch((_dispatch, _getState, { services }) => operation(services, ...args)).finally(() =>
      dispatch(api.util.invalidateTags([LOG_TAG])),
    );
}

/** Query options under which a covered screen keeps what it shows, and reads again on return. */
export function useWhileShown(): { skip: boolean } {
  return { skip: !useIsFocused() };
}
