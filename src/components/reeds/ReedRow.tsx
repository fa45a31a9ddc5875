import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ReedSummary } from '../../helpers/reedSummary';
import { causeHint, speakCondition, STATUS_NAMES } from '../../helpers/wording/reed';
import { counted, dotted, NO_FIGURE, spoken } from '../../helpers/wording/text';
import { layout, SPACE } from '../../theme';
import { rowStyle } from '../Row';
import { Caption, Text } from '../Text';
import { Touchable, type Action } from '../Touchable';
import { DropBadge } from './DropBadge';
import { ReedArt } from './ReedArt';

interface Props extends Pick<ViewProps, 'role' | 'aria-checked'> {
  summary: ReedSummary;
  /** Replaces the usual line under the label. */
  subtitle?: string;
  /** The name of the field whose value this row shows. */
  field?: string;
  withArt?: boolean;
  accessory?: ReactNode;
  onPress: Action;
}

export function ReedRow({
  summary,
  subtitle = describe(summary),
  field,
  withArt = true,
  accessory,
  ...props
}: Props): ReactNode {
  const { reed, figures } = summary;
  const hint = causeHint(summary);
  const name = field ? `${field}: ${reed.label}` : reed.label;
  return (
    <Touchable {...props} label={spoken(name, subtitle, speakCondition(summary))} style={rowStyle}>
      {withArt && <ReedArt type={reed.instrumentType} height={48} />}
      <View style={layout.fill}>
        <View style={styles.line}>
          <Text variant="heading" style={layout.fill}>
            {reed.label}
          </Text>
          <Text variant="heading">{figures.average ?? NO_FIGURE}</Text>
        </View>
        <View style={styles.line}>
          <Caption style={styles.subtitle}>{subtitle}</Caption>
          <Caption>{figures.trailing3 && `Last 3: ${figures.trailing3}`}</Caption>
        </View>
        {(figures.dropping || hint) && (
          <View style={[layout.wrap, styles.warning]}>
            {figures.dropping && <DropBadge />}
            <Caption variant="tag">{hint}</Caption>
          </View>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

function describe({ reed, figures }: ReedSummary): string {
  return dotted(
    reed.status !== 'active' && STATUS_NAMES[reed.status],
    figures.ratings > 0 ? counted(figures.ratings, 'rating') : 'No ratings',
    reed.brandCut,
  );
}

const styles = StyleSheet.create({
  warning: { marginTop: SPACE.xs, rowGap: SPACE.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
  subtitle: { flexGrow: 1, flexBasis: '45%', minWidth: 0 },
});
