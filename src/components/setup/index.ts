export { FormRow } from './FormRow';
export { SkillTiles } from './SkillTiles';
