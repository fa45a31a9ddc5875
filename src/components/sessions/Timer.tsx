import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { secondsSince } from '../../helpers/sessionTimes';
import { formatTimer, speakDuration } from '../../helpers/wording/time';
import { useServices } from '../../providers/services';
import { Text } from '../Text';

interface Props extends ComponentProps<typeof Text> {
  startedAt: string;
  endedAt?: string | null;
}

/** Ticks on its own, so nothing else redraws. It reads the clock, so a sleep loses no time. */
export function Timer({ startedAt, endedAt, style, ...text }: Props): ReactNode {
  const { now } = useServices();
  const [time, setTime] = useState(now);

  useEffect(() => {
    const untilNextSecond = 1000 - ((time.getTime() - Date.parse(startedAt)) % 1000);
    const timer = setTimeout(() => setTime(now()), untilNextSecond);
    return () => clearTimeout(timer);
  }, [now, startedAt, time]);

  const seconds = secondsSince(startedAt, endedAt ? new Date(endedAt) : time);
  return (
    <Text {...text} role="timer" aria-label={speakDuration(seconds)} style={[styles.digits, style]}>
      {formatTimer(seconds)}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
