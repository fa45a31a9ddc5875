import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { LoadedScreen } from '../components/Loaded';
import type { Unfinished } from '../operations/launch';
import { OverlayProvider } from '../providers/OverlayProvider';
import { api } from '../store/api';
import { useColors, useIsDark } from '../theme';
import { Screens } from './Screens';

/** Opens the log, then starts on Home or wherever the player was cut off. */
export function Launch(): ReactNode {
  const query = api.useLaunchQuery();
  // A remount after a render error starts on Home, because the restored route may have caused it.
  const [hasResumed, setHasResumed] = useState(false);
  const { background } = useColors();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  return (
    <LoadedScreen query={query} header={null}>
      {(unfinished) => (
        <ErrorBoundary>
          <OverlayProvider>
            <NavigationContainer
              theme={{ ...base, colors: { ...base.colors, background } }}
              initialState={hasResumed ? undefined : startingPoint(unfinished)}
              onReady={() => setHasResumed(true)}
              documentTitle={{ enabled: false }}
            >
              <Screens />
            </NavigationContainer>
          </OverlayProvider>
        </ErrorBoundary>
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
