import { stickerFiles } from '@assets/art/stickers';
import { diceFor } from '../random';

export type Sticker = keyof typeof stickerFiles;

/** Each learner has an order of their own, so siblings' albums do not line up to be compared. */
const albumOrder = (profileId: string) =>
  diceFor(profileId).shuffle(Object.keys(stickerFiles) as Sticker[]);

/** The sticker for a learner's latest session. A full album starts again, with doubles. */
export function latestSticker(profileId: string, completed: number): Sticker {
  const order = albumOrder(profileId);
  return order[(completed - 1) % order.length]!;
}

export const albumOf = (profileId: string, completed: number) =>
  albumOrder(profileId).map((sticker, at, { length }) => ({
    sticker,
    copies: Math.ceil(Math.max(0, completed - at) / length),
  }));
