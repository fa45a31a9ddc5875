import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LoadedScreen } from '../components/Loaded';
import type { Unfinished } from '../operations/launch';
import { api } from '../store/api';
import { useColors, useIsDark } from '../theme';
import { Screens } from './Screens';

/** Opens the log, then starts on Home or wherever the player was cut off. */
export function Launch(): ReactNode {
  const query = api.useLaunchQuery();
  const { background } = useColors();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  return (
    <LoadedScreen query={query} header={null}>
      {(unfinished) => (
        <NavigationContainer
          theme={{ ...base, colors: { ...base.colors, background } }}
          initialState={startingPoint(unfinished)}
          documentTitle={{ enabled: false }}
        >
          <Screens />
        </NavigationContainer>
      )}
    </LoadedScreen>
  );
}

function startingPoint(unfinished: Unfinished | null): InitialState | undefined {
  if (!unfinished) return undefined;
  const { needs, sessionId } = unfinished;
  const name = needs === 'ending' ? 'LiveSession' : 'RateSession';
  return { routes: [{ name: 'Tabs' }, { name, params: { sessionId } }] };
}
