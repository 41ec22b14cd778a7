export { AppLanguageChoices } from './AppLanguageChoices';
export { LearnerAvatar } from './LearnerAvatar';
export { LearnerCard } from './LearnerCard';
