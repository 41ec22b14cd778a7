import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';
import type { PagerProps } from '../pager';

function Pages({ index, onSwipe, pages, totalPageCount }: PagerProps) {
  const pager = useRef<PagerView>(null);
  const [initialIndex] = useState(index);
  const [nativeIndex, setNativeIndex] = useState(index);
  const [isDragging, setIsDragging] = useState(false);
  const [nativeGesture] = useState(() => Gesture.Native());
  const reducedMotion = useReducedMotion();

  // Follows a new `index`, and returns to `index` after a rejected swipe.
  useEffect(() => {
    if (nativeIndex === index || isDragging) return;
    if (reducedMotion) pager.current?.setPageWithoutAnimation(index);
    else pager.current?.setPage(index);
  }, [index, nativeIndex, isDragging, reducedMotion]);

  return (
    <GestureDetector gesture={nativeGesture}>
      <PagerView
        ref={pager}
        testID="pager"
        style={styles.fill}
        initialPage={initialIndex}
        onPageScrollStateChanged={({ nativeEvent }) =>
          setIsDragging(nativeEvent.pageScrollState === 'dragging')
        }
        onPageSelected={({ nativeEvent: { position } }) => {
          // `setPage` also emits this event, and a screen reader's scroll emits it without a drag.
          const isUserInitiated = nativeIndex === index && position !== index;
          if (isUserInitiated && position < pages.length) onSwipe(position);
          setNativeIndex(position);
        }}
      >
        {/* The child count is constant. On iOS, changing it can stop scroll events or crash the app:
            https://github.com/callstack/react-native-pager-view/pull/1147 */}
        {Array.from({ length: totalPageCount }, (_, pageIndex) => (
          <View key={pageIndex} collapsable={false} style={styles.page}>
            {pages[pageIndex]}
          </View>
        ))}
      </PagerView>
    </GestureDetector>
  );
}

export function SwipePager(props: PagerProps) {
  // The native pager loses its place on rotation, so each width gets a new one.
  const { width } = useWindowDimensions();
  return (
    <GestureHandlerRootView style={styles.fill}>
      <Pages key={width} {...props} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { width: '100%', height: '100%' },
});
