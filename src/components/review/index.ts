export { ReviewCard } from './ReviewCard';
export { WorkedQuestion } from './WorkedQuestion';
