import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { SerializedError } from '@reduxjs/toolkit';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ReadFailure } from '../store/api';
import { notify } from '../store/notices';
import { layout, useColors } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Screen } from './Screen';

/** Reads are nearly always quicker than this, and a spinner that only flashes is noise. */
const SPINNER_DELAY_MS = 400;

interface Query<Data> {
  data?: Data;
  error?: ReadFailure | SerializedError;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

function isGone({ error }: Query<unknown>): boolean {
  return error !== undefined && 'isGone' in error && error.isGone;
}

/** What there is to show. A failed refresh keeps the screen, and so whatever is typed into it. */
function useShownData<Data>(query: Query<Data>): Data | undefined {
  const data = isGone(query) ? undefined : query.data;
  const isStale = data !== undefined && query.error !== undefined;
  useEffect(() => {
    if (isStale) notify('Your log could not be read, so this screen may be out of date.');
  }, [isStale]);
  return data;
}

/** Part of a screen that waits for a read. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const data = useShownData(query);
  return data === undefined ? <Pending query={query} /> : children(data);
}

/** A whole screen that waits for a read, with a way out in the meantime. */
export function LoadedScreen<Data>({
  query,
  header = <Header />,
  children,
}: Props<Data> & { header?: ReactNode }): ReactNode {
  const data = useShownData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen header={header}>
      <Pending query={query} />
    </Screen>
  );
}

function Pending({ query }: { query: Query<unknown> }): ReactNode {
  if (!query.error) return <Spinner />;
  const { message = '' } = query.error;
  if (isGone(query)) return <LeaveOnFocus />;
  return (
    <EmptyState title="Your log could not be opened" message={message}>
      <Button label="Retry" onPress={query.refetch} />
    </EmptyState>
  );
}

/** Pops a screen whose record was deleted from a screen above it in the stack. */
function LeaveOnFocus(): ReactNode {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return null;
}

function Spinner(): ReactNode {
  const colors = useColors();
  const [isLate, setIsLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsLate(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isLate && <ActivityIndicator aria-label="Loading" color={colors.primary} style={layout.fill} />
  );
}
