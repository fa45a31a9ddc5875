import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Icon } from '../components/Icon';
import { Timer } from '../components/sessions/Timer';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { api } from '../store/api';
import { selectIsRecording } from '../store/audio';
import { useAppSelector } from '../store/hooks';
import { layout, SPACE, themedStyles } from '../theme';
import type { Navigation } from '../types/routes';

/** Leads back to a session that the player has stepped away from. */
export function RunningBar(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<Navigation>();
  const isShown = useIsFocused();
  const isRecording = useAppSelector(selectIsRecording);
  const { data: running } = api.useRunningSessionQuery();
  if (!running || !isShown) return null;

  const { session, reed } = running;
  const title = `${isRecording ? 'Recording' : 'Playing'} ${reed.label}`;
  return (
    <Touchable
      label={`${title}, return to the session`}
      onPress={() => navigation.navigate('LiveSession', { sessionId: session.id })}
      style={[layout.row, styles.bar]}
    >
      <Icon name={isRecording ? 'microphone' : 'timer-outline'} tone="onPrimary" />
      <Text variant="strong" tone="onPrimary" style={layout.fill}>
        {title}
      </Text>
      <Timer startedAt={session.startedAt} variant="strong" tone="onPrimary" />
      <Icon name="chevron-up" tone="onPrimary" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, backgroundColor: colors.primary },
}));
