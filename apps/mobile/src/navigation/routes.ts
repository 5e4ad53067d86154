import type { NavigatorScreenParams } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { LocalDate } from "@twotide/domain";

export type TrackerTabParams = {
  Today: undefined;
  Calendar: undefined;
  Archive: undefined;
  Report: undefined;
  Partner: undefined;
};

export type PartnerTabParams = {
  Today: undefined;
  Guide: undefined;
  Notes: undefined;
  Messages: undefined;
};

type StackParams = {
  Welcome: undefined;
  Email: undefined;
  EmailCode: { email: string };
  CreateAccount: undefined;
  OnboardingCycle: undefined;
  OnboardingReminders: undefined;
  TrackerTabs: NavigatorScreenParams<TrackerTabParams>;
  DayLog: { date: LocalDate };
  EditPeriods: { initialDate: LocalDate; isSuggestedStart?: boolean };
  CycleHistory: undefined;
  CycleSettings: undefined;
  AppointmentSummary: undefined;
  Import: undefined;
  Export: undefined;
  Thread: { openerId?: string };
  PartnerTabs: NavigatorScreenParams<PartnerTabParams>;
  NoteEditor: { noteId?: string };
  Settings: undefined;
  SyncStatus: undefined;
  Paywall: undefined;
  Legal: { document: "terms" | "privacy" };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const Stack = createNativeStackNavigator<StackParams>();

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
