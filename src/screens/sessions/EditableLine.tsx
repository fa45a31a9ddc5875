import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Caption, Text } from '../../components/Text';
import { Touchable, type Action } from '../../components/Touchable';
import { SPACE } from '../../theme';

/** A line of a session's facts that leads to correcting them. */
export function EditableLine({ text, onPress }: { text: string; onPress: Action }): ReactNode {
  return (
    <Touchable label={`${text}, Edit`} onPress={onPress} style={styles.line}>
      <Caption>
        {`${text}  `}
        <Text variant="label" tone="primary">
          Edit
        </Text>
      </Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%', marginVertical: -SPACE.s, paddingVertical: SPACE.s },
});
