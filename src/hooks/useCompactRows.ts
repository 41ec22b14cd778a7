import { useWindow } from './useWindow';

const MIN_REGULAR_WIDTH = 340;

/** True in a narrow window or with large text, where list rows omit their decorative icon. */
export function useCompactRows(): boolean {
  const { width, fontScale } = useWindow();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
