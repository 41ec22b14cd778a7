export { ActivityIcon } from './ActivityIcon';
export { AreaEmblem } from './AreaEmblem';
export { AreaTile } from './AreaTile';
export { GearButton } from './GearButton';
export { HomeHeader } from './HomeHeader';
export { SuggestionCard } from './SuggestionCard';
export { WeekStrip } from './WeekStrip';
