import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, RADIUS, SPACE, themedStyles } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface Chip<Value> {
  value: Value;
  label: string;
  mark?: ReactNode;
}

interface Props<Value> {
  label: string;
  chips: readonly Chip<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Draws a smaller chip inside the same touch target. */
  compact?: boolean;
}

export function Chips<Value extends string | null>({
  label,
  chips,
  value,
  onChange,
  compact,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const [plain, bold] = compact ? (['caption', 'label'] as const) : (['body', 'strong'] as const);
  return (
    <View role="radiogroup" aria-label={label} style={[layout.wrap, compact && styles.tight]}>
      {chips.map((chip) => {
        const isChosen = chip.value === value;
        return (
          <Touchable
            key={String(chip.value)}
            role="radio"
            aria-checked={isChosen}
            label={chip.label}
            repeatable
            onPress={() => onChange(chip.value)}
            style={styles.target}
          >
            <View style={[styles.chip, compact && styles.compact, isChosen && styles.chosen]}>
              {chip.mark}
              <Text
                variant={isChosen ? bold : plain}
                tone={isChosen ? 'primary' : 'text'}
                style={layout.shrink}
              >
                {chip.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tight: { rowGap: 0 },
  target: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  compact: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
