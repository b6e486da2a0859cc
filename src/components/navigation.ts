import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Side, Subject } from '../utils/measurement';

export type RouteParameters = {
  AgeGate: undefined;
  Home: undefined;
  Measure: { subject: Subject };
  EnterDiameter: { side: Side };
  Result: undefined;
  PracticeResult: { diameterMm: number };
  SavedResult: { id: string };
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;
