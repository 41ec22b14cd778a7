import { visitLearnerScreens } from './learnerTour';
import { visitParentScreens } from './parentTour';

export { createTour, LOCALES } from './tour';

/** Together these visit every screen and dialog. Each starts from a fresh install. */
export const TOUR_SECTIONS = [
  { sectionName: 'learner screens', visitScreens: visitLearnerScreens },
  { sectionName: 'parent and error screens', visitScreens: visitParentScreens },
];
