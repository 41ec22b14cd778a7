export { ParentChallenge } from './ParentChallenge';
export { SecretDigits } from './SecretDigits';
