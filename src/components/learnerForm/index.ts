export { AvatarChoices } from './AvatarChoices';
export { NameField } from './NameField';
