/** Everything past Home. It loads, with its libraries, once the first screen is showing. */
export { BreakScreen as Break } from '@/screens/BreakScreen';
export { DemonstrationScreen as Demonstration } from '@/screens/DemonstrationScreen';
export { LearnerFormScreen as LearnerForm } from '@/screens/LearnerFormScreen';
export { ParentAreaScreen as ParentArea } from '@/screens/ParentAreaScreen';
export { PlayerScreen as Player } from '@/screens/PlayerScreen';
export { PracticeSetupScreen as PracticeSetup } from '@/screens/PracticeSetupScreen';
export { ProfilesScreen as Profiles } from '@/screens/ProfilesScreen';
export { RehearsalChooserScreen as RehearsalChooser } from '@/screens/RehearsalChooserScreen';
export { ReviewScreen as PastReview, ReviewScreen as Review } from '@/screens/ReviewScreen';
export { SessionResultsScreen as Results } from '@/screens/SessionResultsScreen';
export { SettingsScreen as Settings } from '@/screens/SettingsScreen';
export { StickersScreen as Stickers } from '@/screens/StickersScreen';
