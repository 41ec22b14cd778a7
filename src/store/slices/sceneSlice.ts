import type { Narrator } from '@/services/narration';
import type { Slice } from '../slice';

/** The longest gap between the two halves of a double tap. */
const DOUBLE_TAP_MS = 300;

export interface SceneSlice {
  narrator: Narrator;
  tapsGuarded: boolean;
  /**
   * Called as a screen, page or dialog gives way to another: speech about the old one stops, and
   * a second tap cannot land on the new one.
   */
  changeScene(): void;
}

export const sceneSlice =
  (narrator: Narrator): Slice<SceneSlice> =>
  (set) => {
    let release: ReturnType<typeof setTimeout> | undefined;
    return {
      narrator,
      tapsGuarded: false,
      changeScene() {
        narrator.stop();
        clearTimeout(release);
        set({ tapsGuarded: true });
        release = setTimeout(() => set({ tapsGuarded: false }), DOUBLE_TAP_MS);
      },
    };
  };
