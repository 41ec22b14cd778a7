import type { Area } from '@/services/bank/vocabulary';
import { skillWording } from '@/services/wording';
import { TARGET, tones } from '@/theme';
import { TileView } from '../figures';
import { Disc } from '../primitives';

interface SkillEmblemProps {
  area: Area;
  skill: string;
  size?: number;
}

export function SkillEmblem({ area, skill, size = TARGET }: SkillEmblemProps) {
  return (
    <Disc size={size} color={tones[area].tint}>
      <TileView image={skillWording(area, skill).emblem} size={size * 0.7} />
    </Disc>
  );
}
