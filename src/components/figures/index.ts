export { QuestionBoard } from './QuestionBoard';
export { TileView } from './TileView';
