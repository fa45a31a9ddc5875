import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CompareGearScreen } from '../screens/gear/CompareGearScreen';
import { FillInGearScreen } from '../screens/gear/FillInGearScreen';
import { GearDetailScreen } from '../screens/gear/GearDetailScreen';
import { GearFormScreen } from '../screens/gear/GearFormScreen';
import { RetiredGearScreen } from '../screens/gear/RetiredGearScreen';
import { ReedDetailScreen } from '../screens/reeds/ReedDetailScreen';
import { ReedFormScreen } from '../screens/reeds/ReedFormScreen';
import { AddToSetScreen } from '../screens/rotations/AddToSetScreen';
import { NewSetScreen } from '../screens/rotations/NewSetScreen';
import { SetDetailScreen } from '../screens/rotations/SetDetailScreen';
import { EditSessionScreen } from '../screens/sessions/EditSessionScreen';
import { LiveSessionScreen } from '../screens/sessions/LiveSessionScreen';
import { RateSessionScreen } from '../screens/sessions/RateSessionScreen';
import { SessionDetailScreen } from '../screens/sessions/SessionDetailScreen';
import { SessionSetupScreen } from '../screens/sessions/SessionSetupScreen';
import { CycleEditorScreen } from '../screens/settings/CycleEditorScreen';
import { CyclesScreen } from '../screens/settings/CyclesScreen';
import type { Routes } from '../types/routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

export function Screens(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />

      <Stack.Screen name="NewSet" component={NewSetScreen} />
      <Stack.Screen name="SetDetail" component={SetDetailScreen} />
      <Stack.Screen name="AddToSet" component={AddToSetScreen} />

      <Stack.Screen name="ReedForm" component={ReedFormScreen} />
      <Stack.Screen name="ReedDetail" component={ReedDetailScreen} />

      <Stack.Screen name="SessionSetup" component={SessionSetupScreen} />
      <Stack.Screen
        name="LiveSession"
        component={LiveSessionScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen
        name="RateSession"
        component={RateSessionScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="EditSession" component={EditSessionScreen} />

      <Stack.Screen name="GearForm" component={GearFormScreen} />
      <Stack.Screen name="GearDetail" component={GearDetailScreen} />
      <Stack.Screen name="RetiredGear" component={RetiredGearScreen} />
      <Stack.Screen name="CompareGear" component={CompareGearScreen} />
      <Stack.Screen name="FillInGear" component={FillInGearScreen} />

      <Stack.Screen name="Cycles" component={CyclesScreen} />
      <Stack.Screen name="CycleEditor" component={CycleEditorScreen} />
    </Stack.Navigator>
  );
}
