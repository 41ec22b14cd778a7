import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import { usePageTurn } from '@/hooks/usePageTurn';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useLanguage } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { batteryOf } from '@/services/session/reading';
import { space, TARGET } from '@/theme';
import { grow } from '../primitives';
import { BAR } from './metrics';
import { QuestionChip } from './QuestionChip';

const CHIP_GAP = 6;

export function NavigatorStrip() {
  const battery = usePonderoo(useShallow(({ session }) => batteryOf(session!)));
  const position = usePonderoo(({ session }) => session!.position);
  const language = useLanguage();
  const turnTo = usePageTurn();
  const { width: windowWidth, tablet, isShort } = useWindow();
  const [width, setWidth] = useState(windowWidth);
  const animated = !useReducedMotion();
  const strip = useRef<ScrollView>(null);

  const margin = tablet ? space.lg : space.snug;
  const x = Math.max(
    0,
    margin + (position - battery[0]!.order) * (TARGET + CHIP_GAP) - (width - TARGET) / 2
  );
  useEffect(() => strip.current?.scrollTo({ x, animated }), [x, animated]);

  return (
    <View style={isShort && grow} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        // A phone cannot scroll to the current question until the strip has been laid out.
        onContentSizeChange={() => strip.current?.scrollTo({ x, animated: false })}
        contentContainerStyle={[styles.chips, { paddingHorizontal: margin }]}
      >
        {battery.map((item) => (
          <QuestionChip
            key={item.order}
            item={item}
            language={language}
            current={item.order === position}
            onJump={turnTo}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { height: BAR.strip, alignItems: 'center', gap: CHIP_GAP },
});
