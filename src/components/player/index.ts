export { DemonstrationPage } from './DemonstrationPage';
export { LessonControls, LessonHeading, LessonText } from './LessonParts';
export { NavigatorStrip } from './NavigatorStrip';
export { QuestionPages } from './QuestionPages';
export { RehearsalBar } from './RehearsalBar';
export { TopBar } from './TopBar';
