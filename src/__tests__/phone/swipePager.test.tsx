import { fireEvent, render, screen } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import PagerView from 'react-native-pager-view';
import { SwipePager } from '@/device/native/SwipePager';

const TOTAL_PAGE_COUNT = 10;

const getNativePager = () => screen.UNSAFE_getByType('RNCViewPager');

const emitScrollState = (pageScrollState) =>
  fireEvent(getNativePager(), 'pageScrollStateChanged', { nativeEvent: { pageScrollState } });

const emitPageSelected = (position) =>
  fireEvent(getNativePager(), 'pageSelected', { nativeEvent: { position } });

function renderPager(initialState) {
  const onSwipe = jest.fn();
  const createPager = ({ index, reachableCount }) => (
    <SwipePager
      index={index}
      pages={Array(reachableCount).fill(null)}
      totalPageCount={TOTAL_PAGE_COUNT}
      onSwipe={onSwipe}
    />
  );
  render(createPager(initialState));
  const { instance } = screen.UNSAFE_getByType(PagerView);
  const setPage = jest.spyOn(instance, 'setPage').mockImplementation(() => {});
  return { onSwipe, setPage, updatePager: (state) => screen.rerender(createPager(state)) };
}

test.each([1, 2, 10])('the native child count is constant with %i reachable pages', (count) => {
  renderPager({ index: 0, reachableCount: count });
  expect(getNativePager().children).toHaveLength(TOTAL_PAGE_COUNT);
});

test("a screen reader's scroll, which has no drag, is reported as a swipe", () => {
  const { onSwipe } = renderPager({ index: 0, reachableCount: 2 });
  emitPageSelected(1);
  expect(onSwipe.mock.calls).toEqual([[1]]);
});

test('a swipe to an unreachable page is not reported', () => {
  const { onSwipe } = renderPager({ index: 0, reachableCount: 1 });
  emitScrollState('dragging');
  emitPageSelected(1);
  expect(onSwipe).not.toHaveBeenCalled();
});

test('the pager returns from an unreachable page when the drag ends', () => {
  const { setPage } = renderPager({ index: 0, reachableCount: 1 });
  emitScrollState('dragging');
  emitPageSelected(1);
  expect(setPage).not.toHaveBeenCalled();
  emitScrollState('settling');
  expect(setPage.mock.calls).toEqual([[0]]);
});

test('the pager follows a new index', () => {
  const { setPage, updatePager } = renderPager({ index: 0, reachableCount: 10 });
  updatePager({ index: 4, reachableCount: 10 });
  expect(setPage.mock.calls).toEqual([[4]]);
});

test('late events from setPage are not reported as swipes', () => {
  const { onSwipe, updatePager } = renderPager({ index: 0, reachableCount: 10 });
  updatePager({ index: 1, reachableCount: 10 });
  updatePager({ index: 2, reachableCount: 10 });
  emitPageSelected(1);
  emitPageSelected(2);
  expect(onSwipe).not.toHaveBeenCalled();
});
