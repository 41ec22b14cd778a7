import Check from 'lucide-react-native/icons/check';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStrings } from '@/hooks/useStrings';
import { learnerStrings } from '@/i18n/learners';
import { AVATARS, type Avatar } from '@/services/learners';
import { palette, radius, tones } from '@/theme';
import { LearnerAvatar } from '../learners';
import { Disc, Row } from '../primitives';

export function AvatarChoices({
  value,
  onChange,
}: {
  value: Avatar;
  onChange: (avatar: Avatar) => void;
}) {
  const strings = useStrings(learnerStrings);
  return (
    <Row wrap role="radiogroup" aria-label={strings.avatar} style={styles.group}>
      {AVATARS.map((avatar) => (
        <Pressable
          key={avatar}
          role="radio"
          aria-checked={avatar === value}
          aria-label={strings.avatars[avatar]}
          onPress={() => onChange(avatar)}
          style={({ pressed }) => [styles.ring, (pressed || avatar === value) && styles.chosen]}
        >
          <LearnerAvatar avatar={avatar} size={60} />
          {avatar === value && (
            <View style={styles.tick}>
              <Disc size={22} color={tones.accent.strong}>
                <Check color={palette.card} size={14} strokeWidth={3.5} />
              </Disc>
            </View>
          )}
        </Pressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { justifyContent: 'center' },
  ring: { borderWidth: 3, borderRadius: radius.pill, borderColor: palette.card },
  chosen: { borderColor: tones.accent.strong },
  tick: { position: 'absolute', top: -4, right: -4 },
});
