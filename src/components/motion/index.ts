export { Arrive } from './Arrive';
export { Glide } from './Glide';
