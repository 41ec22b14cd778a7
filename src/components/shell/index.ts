export { DialogHost } from './DialogHost';
export { RenderGuard } from './RenderGuard';
