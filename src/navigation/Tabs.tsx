import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { ReedIcon } from '../components/reeds/ReedArt';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { GearScreen } from '../screens/gear/GearScreen';
import { ReedsScreen } from '../screens/reeds/ReedsScreen';
import { HomeScreen } from '../screens/rotations/HomeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SPACE, themedStyles, useColors } from '../theme';
import type { TabRoutes } from '../types/routes';
import { RunningBar } from './RunningBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = { Rotations: 'autorenew', Gear: 'saxophone', Settings: 'cog-outline' } as const;

/** Four labels share the width, so they can grow only this far with the system's text size. */
const MAX_LABEL_SCALE = 1.4;

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Rotations" component={HomeScreen} />
      <Tab.Screen name="Reeds" component={ReedsScreen} />
      <Tab.Screen name="Gear" component={GearScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <>
      <RunningBar />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {(state.routeNames as (keyof TabRoutes)[]).map((name, index) => {
          const isCurrent = index === state.index;
          const tone = isCurrent ? 'primary' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isCurrent}
              label={name}
              repeatable
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              {name === 'Reeds' ? (
                <ReedIcon color={colors[tone]} />
              ) : (
                <Icon name={ICONS[name]} tone={tone} />
              )}
              <Text
                variant={isCurrent ? 'tag' : 'small'}
                tone={tone}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.s },
}));
