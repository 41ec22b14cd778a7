import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { palette, radius, space } from '@/theme';
import { AdaptiveRow } from './AdaptiveRow';
import { IconDisc } from './IconDisc';
import { Row } from './Row';
import { Tag } from './Tag';
import { TitledText } from './TitledText';

interface LinkCardProps {
  title: string;
  detail?: ReactNode;
  /** Give an icon or a picture. */
  icon?: LucideIcon;
  picture?: ReactNode;
  count?: number;
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A white card that leads somewhere. */
export function LinkCard({
  title,
  detail,
  icon,
  picture,
  count,
  disabled,
  onPress,
  style,
}: LinkCardProps) {
  return (
    <TouchableRipple
      borderless
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.card, disabled && styles.disabled, style]}
    >
      <AdaptiveRow
        leading={icon ? <IconDisc icon={icon} /> : picture}
        trailing={
          <Row>
            {!!count && <Tag label={String(count)} />}
            <ChevronRight color={palette.text} size={22} />
          </Row>
        }
        style={styles.content}
      >
        <TitledText title={title} detail={detail} />
      </AdaptiveRow>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    padding: space.snug,
    borderRadius: radius.xl,
    backgroundColor: palette.card,
  },
  content: { gap: space.snug },
  disabled: { opacity: 0.55 },
});
