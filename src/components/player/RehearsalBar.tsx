import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useDialog } from '@/hooks/useDialog';
import { usePageTurn } from '@/hooks/usePageTurn';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { commonStrings } from '@/i18n/common';
import { playerStrings } from '@/i18n/player';
import { batteryOf, isAnswered } from '@/services/session/reading';
import type { SessionItem } from '@/services/session/types';
import { space } from '@/theme';
import { Copy, grow, PillButton, Row } from '../primitives';
import { BAR } from './metrics';
import { QuestionChip } from './QuestionChip';

export function RehearsalBar() {
  const strings = useStrings(playerStrings);
  const { back } = useStrings(commonStrings);
  const language = useLanguage();
  const { tablet, isWideTablet } = useWindow();
  const dialog = useDialog();
  const turnTo = usePageTurn();
  const send = usePonderoo((state) => state.send);
  const battery = usePonderoo(useShallow(({ session }) => batteryOf(session!)));
  const item = usePonderoo(({ session }) => session!.items[session!.position]!);
  const { order, marked, question } = item;
  const [answered, last] = [isAnswered(item), item === battery[battery.length - 1]];

  function jump(target: number) {
    dialog.close();
    turnTo(target);
  }

  const listed = (name: 'unanswered' | 'marked', items: SessionItem[]) =>
    items.length > 0 && (
      <View testID={`${name}-list`} style={styles.list}>
        <Copy variant="strong">
          {strings[name]} ({items.length})
        </Copy>
        <Row wrap>
          {items.map((listedItem) => (
            <QuestionChip
              key={listedItem.order}
              item={listedItem}
              language={language}
              onJump={jump}
            />
          ))}
        </Row>
      </View>
    );

  const confirmFinish = () =>
    dialog.show({
      title: strings.finishTitle,
      message: strings.finishDetail,
      body: (
        <>
          {listed(
            'marked',
            battery.filter((other) => other.marked)
          )}
          {listed(
            'unanswered',
            battery.filter((other) => !isAnswered(other))
          )}
        </>
      ),
      actions: [
        { label: strings.keepGoing, icon: Play },
        {
          label: strings.confirmFinish,
          icon: Check,
          onPress: () => void send({ type: 'finish', area: question.area }),
        },
      ],
    });

  const shape = isWideTablet
    ? { style: styles.pill }
    : { size: 'stacked' as const, style: styles.stacked };
  return (
    <Row wrap style={[styles.bar, tablet && styles.tablet]}>
      <PillButton
        {...shape}
        label={back}
        icon={ArrowLeft}
        look="plain"
        disabled={item === battery[0]}
        onPress={() => turnTo(order - 1)}
      />
      <PillButton
        {...shape}
        label={strings.mark}
        icon={Flag}
        look={marked ? 'soft' : 'plain'}
        checked={marked}
        onPress={() => void send({ type: 'mark', order, marked: !marked })}
      />
      {isWideTablet && <View style={grow} />}
      <PillButton
        {...shape}
        label={strings.finish}
        icon={Check}
        look={last ? 'primary' : 'plain'}
        onPress={confirmFinish}
      />
      <PillButton
        {...shape}
        label={answered ? strings.next : strings.skip}
        icon={answered ? ArrowRight : SkipForward}
        iconLast
        look={answered && !last ? 'primary' : 'plain'}
        disabled={last}
        onPress={() => turnTo(order + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: BAR.bottom, paddingHorizontal: space.snug, paddingVertical: space.sm, gap: 6 },
  tablet: { paddingHorizontal: space.lg, gap: space.snug },
  pill: { minWidth: 140, minHeight: 56 },
  stacked: { flexGrow: 1, minWidth: 66 },
  list: { gap: space.sm },
});
