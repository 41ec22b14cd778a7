export const SkillScreen = () => null;
