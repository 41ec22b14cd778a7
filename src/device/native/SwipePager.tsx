import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';
import type { PagerProps } from '../pager';

function Pages({ index, onSwipe, pages }: PagerProps) {
  const pager = useRef<PagerView>(null);
  const dragged = useRef(false);
  const [firstPage] = useState(index);
  // Once the pager takes a drag, the press that began on an option under the finger is cancelled.
  const [drag] = useState(() => Gesture.Native());
  const still = useReducedMotion();

  useEffect(() => {
    if (still) pager.current?.setPageWithoutAnimation(index);
    else pager.current?.setPage(index);
  }, [index, still]);

  return (
    <GestureDetector gesture={drag}>
      <PagerView
        ref={pager}
        testID="pager"
        style={styles.fill}
        initialPage={firstPage}
        onPageScrollStateChanged={({ nativeEvent }) => {
          if (nativeEvent.pageScrollState === 'dragging') dragged.current = true;
        }}
        onPageSelected={({ nativeEvent }) => {
          // The pager also reports the moves that the app asked for, sometimes late.
          if (dragged.current) onSwipe(nativeEvent.position);
          dragged.current = false;
        }}
      >
        {pages.map((page, at) => (
          <View key={at} collapsable={false} style={styles.page}>
            {page}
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
