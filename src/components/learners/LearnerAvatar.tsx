import { avatarFiles } from '@assets/art';
import { AREAS } from '@/services/bank/vocabulary';
import { AVATARS, type Avatar } from '@/services/learners';
import { tones } from '@/theme';
import { Art, Disc } from '../primitives';

export function LearnerAvatar({ avatar, size }: { avatar: Avatar; size: number }) {
  const tone = AREAS[AVATARS.indexOf(avatar) % AREAS.length] ?? 'accent';
  return (
    <Disc size={size} color={tones[tone].tint}>
      <Art source={avatarFiles[avatar]} size={size * 0.66} />
    </Disc>
  );
}
