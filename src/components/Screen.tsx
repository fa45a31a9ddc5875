import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, SPACE, themedStyles } from '../theme';

interface Props {
  header?: ReactNode;
  /** The screen's main action. It stays in view, above the keyboard too. */
  footer?: ReactNode;
  /** A form scrolls its focused field clear of the keyboard; a list brings its own scrolling. */
  body?: 'page' | 'form' | 'list';
  children: ReactNode;
}

/** Room under a focused field for its error message. */
const FIELD_CLEARANCE = 56;

export function Screen({ header, footer, body = 'page', children }: Props): ReactNode {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isAboveTabs ? 0 : bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom },
      ]}
    >
      {header}
      {body === 'list' && <View style={layout.fill}>{children}</View>}
      {body === 'page' && <ScrollView contentContainerStyle={pageStyle}>{children}</ScrollView>}
      {body === 'form' && (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={pageStyle}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: paddingBottom }}>
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

export const { pageStyle, listStyle } = StyleSheet.create({
  pageStyle: { flexGrow: 1, padding: SPACE.l, paddingTop: SPACE.s, gap: SPACE.l },
  listStyle: { flexGrow: 1, padding: SPACE.l, paddingTop: SPACE.s },
});

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    padding: SPACE.l,
    paddingTop: SPACE.s,
    gap: SPACE.xs,
    backgroundColor: colors.background,
  },
}));
