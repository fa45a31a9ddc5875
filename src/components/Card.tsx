import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().card, style]} />;
}

/** A card of rows with a line between each two. Draws nothing without rows. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card style={styles.rows}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.l,
    gap: SPACE.m,
  },
  rows: { paddingVertical: 0, gap: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
}));
