export { AreaEmblem } from './AreaEmblem';
export { AreaTile } from './AreaTile';
export { GearButton } from './GearButton';
export { HomeHeader } from './HomeHeader';
export { WeekStrip } from './WeekStrip';
