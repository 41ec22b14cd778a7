export { LearnerSwitch } from './LearnerSwitch';
