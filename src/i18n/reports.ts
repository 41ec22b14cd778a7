import { catalogue } from './catalogue';

export const reportStrings = catalogue({ learner: 'Learner' }, { learner: 'Estudiante' });
