export { Celebration } from './Celebration';
export { SkillScore } from './SkillScore';
