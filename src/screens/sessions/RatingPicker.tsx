import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Caption, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout, RADIUS, SPACE, themedStyles } from '../../theme';

const ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

/** Five keys share a row, so "10" can grow only this far with the system's text size. */
const MAX_DIGIT_SCALE = 1.5;

interface Props {
  value: number | null;
  onChange: (rating: number) => void;
}

export function RatingPicker({ value, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Rating" style={layout.stack}>
      {ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((rating) => {
            const isChosen = rating === value;
            return (
              <Touchable
                key={rating}
                role="radio"
                aria-checked={isChosen}
                label={String(rating)}
                repeatable
                onPress={() => onChange(rating)}
                style={[styles.key, isChosen && styles.chosen]}
              >
                <Text
                  variant="stat"
                  tone={isChosen ? 'onPrimary' : 'text'}
                  maxFontSizeMultiplier={MAX_DIGIT_SCALE}
                >
                  {rating}
                </Text>
              </Touchable>
            );
          })}
        </View>
      ))}
      <View style={styles.row}>
        <Caption style={layout.shrink}>1 Unplayable</Caption>
        <Caption style={layout.shrink}>10 Concert reed</Caption>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.s },
  key: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
