export { ParentChallenge } from './ParentChallenge';
