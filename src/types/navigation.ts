import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Classes: undefined;
  Straps: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ClassDetail: { classId: string };
  PasteRoster: { classId: string };
  Plans: { classId: string };
  GetReady: { classId: string };
  StrapCheck: undefined;
  LiveBoard: undefined;
  WallBoard: undefined;
  PulseCheck: undefined;
  SessionSummary: { id: string; classId: string; startedAt: string };
  StudentHistory: {
    studentId: string;
    period?: { id: string; name?: string; firstDay: number; lastDay: number };
  };
  TermReport: { classId?: string };
  Legal: { page: 'privacy' | 'terms' };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
