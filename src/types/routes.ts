import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Gear, GearKind, GearPicks, GearRef } from './gear';
import type { InstrumentType } from './instruments';

export type TabRoutes = {
  Rotations: undefined;
  Reeds: undefined;
  Gear: undefined;
  Settings: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewSet: undefined;
  SetDetail: { setId: string };
  AddToSet: { setId: string };
  /** `thenGoBack` is for a form opened on the way to something else. */
  ReedForm: { reedId?: string; thenGoBack?: boolean };
  ReedDetail: { reedId: string };
  /** Whatever is left out is suggested. A null set is "No set". */
  SessionSetup: { setId?: string | null; reedId?: string; picks?: GearPicks };
  LiveSession: { sessionId: string };
  RateSession: { sessionId: string };
  SessionDetail: { sessionId: string };
  EditSession: { sessionId: string; withRating?: boolean };
  GearForm: { kind: GearKind; type: InstrumentType; gear?: Gear };
  GearDetail: GearRef;
  RetiredGear: undefined;
  CompareGear: GearRef & { againstId: string };
  FillInGear: GearRef;
  Cycles: undefined;
  CycleEditor: { cycleId?: string };
};

export type Navigation = NativeStackNavigationProp<Routes>;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
