import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { commonStrings } from '@/i18n/common';
import { setupStrings } from '@/i18n/setup';
import { FORMS, type Area, type Form } from '@/services/bank/vocabulary';
import { palette, radius, space, tones } from '@/theme';
import { AreaEmblem } from '../home';
import { Copy, Row, Tag } from '../primitives';

const TABLET_EMBLEM_SCALE = 1.6;

interface FormRowProps {
  areas: readonly Area[];
  chosen: Form | null;
  isTaken: (form: Form) => boolean;
  onChoose: (form: Form) => void;
}

/** One row of the rehearsal chooser: an area, or all three, beside its two forms. */
export function FormRow({ areas, chosen, isTaken, onChoose }: FormRowProps) {
  const common = useStrings(commonStrings);
  const { taken } = useStrings(setupStrings);
  const { fontScale, tablet } = useWindow();
  const emblemScale = tablet ? TABLET_EMBLEM_SCALE : 1;
  const only = areas.length === 1 ? areas[0] : undefined;
  const name = only ? common.areas[only] : common.allThree;
  const { strong, tint } = tones[only ?? 'accent'];
  return (
    <Row wrap style={[styles.row, { backgroundColor: tint }]}>
      <View style={[styles.area, { flexBasis: 108 * Math.max(fontScale, emblemScale) }]}>
        <View style={styles.emblems}>
          {areas.map((area) => (
            <AreaEmblem key={area} area={area} size={(only ? 40 : 28) * emblemScale} />
          ))}
        </View>
        <Copy variant="label" color={strong} centered>
          {name}
        </Copy>
      </View>
      <Row style={[styles.forms, { flexBasis: 120 + 80 * fontScale }]}>
        {FORMS.map((form) => {
          const Dot = form === chosen ? CircleDot : Circle;
          return (
            <TouchableRipple
              key={form}
              borderless
              role="radio"
              aria-checked={form === chosen}
              aria-label={[name, common.form(form), ...(isTaken(form) ? [taken] : [])].join(', ')}
              onPress={() => onChoose(form)}
              style={[
                styles.form,
                tablet && styles.tabletForm,
                form === chosen && { borderColor: strong },
              ]}
            >
              <>
                <Row>
                  <Dot
                    color={form === chosen ? strong : palette.outline}
                    size={20}
                    strokeWidth={form === chosen ? 4 : 2}
                  />
                  <Copy variant="title">{form}</Copy>
                </Row>
                {isTaken(form) && <Tag label={taken} tone="right" icon={Check} />}
              </>
            </TouchableRipple>
          );
        })}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.xs + 2, gap: space.xs, borderRadius: radius.xl },
  area: { flexGrow: 1, alignItems: 'center', gap: 2 },
  emblems: { flexDirection: 'row', gap: space.xs },
  forms: { flexGrow: 2, maxWidth: '100%', alignItems: 'stretch', gap: space.xs + 2 },
  form: {
    flex: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.lg + 2,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  tabletForm: { minHeight: 96 },
});
