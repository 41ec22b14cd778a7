export { TwoColumns } from './TwoColumns';
