import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Area, Grade } from '@/services/bank/vocabulary';

/** Shown for the chosen learner, in that learner's language. */
export type LearnerRoutes = {
  Home: undefined;
  PracticeSetup: undefined;
  RehearsalChooser: undefined;
  Demonstration: { areas: readonly Area[]; beforeSession: boolean };
  Player: undefined;
  Break: undefined;
  Results: undefined;
  Review: { sessionId: string };
  Stickers: undefined;
};

/** Shown only after the Parent Check, in the app's language. */
export type ParentRoutes = {
  ParentArea: undefined;
  Profiles: undefined;
  LearnerForm: { learnerId: string } | undefined;
  Settings: undefined;
  PastReview: { sessionId: string };
  Reports: undefined;
  Skill: { learnerId: string; grade: Grade; area: Area; skill: string };
  RehearsalDetail: { sessionId: string };
  History: { learnerId: string } | undefined;
  Plan: undefined;
  Worksheets: undefined;
  ParentPin: undefined;
  About: undefined;
};

export type Routes = LearnerRoutes &
  ParentRoutes & {
    ProfilePicker: undefined;
    ParentCheck: { opens: 'ParentArea' | 'LearnerForm' };
  };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useStack = () => useNavigation<NativeStackNavigationProp<Routes>>();
