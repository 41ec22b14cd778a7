export { ParentChallenge } from './ParentChallenge';
export { PinInput } from './PinInput';
