import { artFiles } from '@assets/art';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Language } from '@/i18n/language';
import { playerStrings } from '@/i18n/player';
import type { Option } from '@/services/bank/question';
import type { Area } from '@/services/bank/vocabulary';
import { captionTile, describeTile } from '@/services/figures';
import { OPTION_BORDER, type Fit } from '@/services/figures/fit';
import { palette, radius, space, TARGET, tones } from '@/theme';
import { Arrive } from '../motion';
import { Art, Copy, Disc } from '../primitives';
import { TileView } from './TileView';

const BADGE = 24;

interface OptionTileProps {
  option: Option;
  area: Area;
  language: Language;
  fit: Fit;
  captionHeight: number;
  chosen: boolean;
  /** Null until the key may be known. Nothing else here depends on the key. */
  isKey: boolean | null;
  /** Set by a walk-through: one of a group, or the one that stands apart. */
  ring: 'together' | 'apart' | null;
  /** True while a walk-through rings a group that excludes this option. */
  excluded: boolean;
  pointedAt: boolean;
  onChoose?: (optionId: string) => void;
}

export const OptionTile = memo(function OptionTile(props: OptionTileProps) {
  const { option, area, language, fit, chosen, isKey, ring, onChoose } = props;
  const strings = playerStrings[language];
  const revealed = isKey !== null;
  const verdict = isKey ? 'right' : revealed && chosen ? 'wrong' : null;
  const tone = verdict ? tones[verdict] : chosen ? tones[area] : null;
  const label = [
    describeTile(option.image, language),
    revealed && chosen && strings.yourAnswer,
    isKey && strings.correctAnswer,
  ];
  const minHeight = Math.max(TARGET, fit.figureSize + 2 * OPTION_BORDER) + props.captionHeight;
  const Mark = verdict === 'right' ? Check : X;

  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      aria-label={label.filter(Boolean).join(', ')}
      testID={`option-${option.id}`}
      disabled={!onChoose}
      onPress={() => onChoose?.(option.id)}
      style={({ pressed }) => [
        styles.tile,
        { width: fit.optionWidth, minHeight },
        revealed && styles.settled,
        tone && {
          backgroundColor: tone.tint,
          borderColor: tone.strong,
          boxShadow: `0 0 0 1px ${tone.strong}`,
        },
        props.excluded && styles.excluded,
        pressed && styles.pressed,
      ]}
    >
      {ring && <Arrive key={ring} from={{ scale: 1.2 }} style={[styles.ring, styles[ring]]} />}
      <TileView image={option.image} size={fit.figureSize} />
      <View style={[styles.caption, { minHeight: Math.max(0, props.captionHeight - space.xs) }]}>
        {revealed && props.captionHeight > 0 && (
          <Copy variant="caption" color={palette.quiet} centered>
            {captionTile(option.image, language)}
          </Copy>
        )}
      </View>
      {tone && (
        <Arrive from={{ scale: 0.6 }} style={styles.badge}>
          <Disc size={BADGE} color={tone.strong}>
            {verdict ? (
              <Mark testID={`mark-${verdict}`} color={palette.card} size={16} strokeWidth={3.5} />
            ) : (
              <Disc size={BADGE / 2.4} color={palette.card} />
            )}
          </Disc>
        </Arrive>
      )}
      {props.pointedAt && (
        <Arrive from={{ x: 30, y: 90 }} spring="settle" style={styles.hand}>
          <Art source={artFiles['backhand-index-pointing-up']} size={64} />
        </Arrive>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OPTION_BORDER,
    borderRadius: radius.md,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  caption: { maxWidth: '100%', paddingHorizontal: 2, justifyContent: 'center' },
  settled: { borderColor: palette.hairline },
  excluded: { transform: [{ scale: 0.72 }] },
  pressed: { transform: [{ scale: 0.95 }] },
  ring: { position: 'absolute', inset: -3, borderWidth: 5, borderRadius: radius.md + 1 },
  together: { borderColor: tones.accent.strong },
  apart: { borderColor: tones.right.strong, borderStyle: 'dashed', inset: -5 },
  badge: { position: 'absolute', top: -9, right: -6 },
  hand: { position: 'absolute', bottom: -46 },
});
