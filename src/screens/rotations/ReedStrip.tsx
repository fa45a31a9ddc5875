import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ReedArt } from '../../components/reeds/ReedArt';
import { Caption, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ReedSummary } from '../../helpers/reedSummary';
import { speakCondition } from '../../helpers/wording/reed';
import { NO_FIGURE, spoken } from '../../helpers/wording/text';
import { SPACE, themedStyles } from '../../theme';
import type { Navigation } from '../../types/routes';

const SLOT_WIDTH = 64;
const WIDE_SLOT_WIDTH = 112;
const LONG_LABEL = 14;

interface Props {
  members: ReedSummary[];
  nextIndex: number;
}

/** A set drawn as its reeds. A long one scrolls sideways, and keeps the next reed in view. */
export const ReedStrip = memo(function ReedStrip({ members, nextIndex }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const hasLongLabel = members.some(
    ({ reed }) => reed.label.length > LONG_LABEL || /\S{8}/.test(reed.label),
  );
  const slotWidth = (hasLongLabel ? WIDE_SLOT_WIDTH : SLOT_WIDTH) * Math.max(1, fontScale);

  useEffect(() => {
    const x = (nextIndex + 0.5) * slotWidth - stripWidth / 2;
    if (stripWidth > 0) scroller.current?.scrollTo({ x: Math.max(0, x), animated: false });
  }, [nextIndex, slotWidth, stripWidth]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setStripWidth(event.nativeEvent.layout.width)}
    >
      {members.map((summary, index) => (
        <Slot
          key={summary.reed.id}
          summary={summary}
          isNext={index === nextIndex}
          width={slotWidth}
        />
      ))}
    </ScrollView>
  );
});

interface SlotProps {
  summary: ReedSummary;
  isNext: boolean;
  width: number;
}

const Slot = memo(function Slot({ summary, isNext, width }: SlotProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<Navigation>();
  const { reed, figures } = summary;
  return (
    <Touchable
      label={spoken(reed.label, isNext && 'next', speakCondition(summary))}
      onPress={() => navigation.navigate('ReedDetail', { reedId: reed.id })}
      style={[styles.slot, isNext && styles.next, { width }]}
    >
      <ReedArt type={reed.instrumentType} height={60} />
      <Text variant="label" centered style={styles.label}>
        {reed.label}
      </Text>
      {figures.dropping ? (
        <View style={styles.drop}>
          <Icon name="trending-down" tone="drop" size={14} />
          <Text variant="label" tone="drop">
            {figures.average}
          </Text>
        </View>
      ) : (
        <Caption>{figures.average ?? NO_FIGURE}</Caption>
      )}
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  slot: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingTop: SPACE.s,
    paddingBottom: SPACE.xs,
    borderWidth: 2,
    borderRadius: SPACE.m,
    borderColor: 'transparent',
  },
  next: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { marginTop: SPACE.xs },
  drop: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
}));
