export const RehearsalDetailScreen = () => null;
