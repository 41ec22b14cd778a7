export { LearnerPlan } from './LearnerPlan';
