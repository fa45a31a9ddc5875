import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, SPACE } from '../theme';
import { IconButton } from './Button';
import { Caption, Text } from './Text';

const WAYS_OUT = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  minimise: { icon: 'chevron-down', label: 'Minimise' },
} as const;

interface Props {
  title?: string;
  wayOut?: keyof typeof WAYS_OUT;
  /** Buttons at the end of the bar. */
  children?: ReactNode;
}

export function Header({ title, wayOut = 'back', children }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton {...WAYS_OUT[wayOut]} onPress={() => navigation.goBack()} />
      <View style={[layout.fill, styles.barTitle]}>
        {title && (
          <Text role="heading" variant="action">
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function TabHeader({ title, children }: Omit<Props, 'wayOut'>): ReactNode {
  return (
    <View style={[styles.bar, styles.tabBar]}>
      <Text role="heading" variant="title" style={layout.fill}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface PageTitleProps {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
}

export function PageTitle({ title, subtitle, badge }: PageTitleProps): ReactNode {
  return (
    <View>
      <View style={[layout.wrap, styles.spread]}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {badge}
      </View>
      <Caption>{subtitle}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingTop: SPACE.s,
  },
  barTitle: { paddingLeft: SPACE.xs },
  tabBar: { minHeight: 72, paddingLeft: SPACE.l, paddingTop: SPACE.xl },
  spread: { justifyContent: 'space-between' },
});
