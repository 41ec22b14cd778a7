import { useRef, useState, type PointerEvent } from 'react';
import type { PagerProps } from '@/device/pager';

/** Pixels of sideways travel that make a drag, and that make a drag turn the page. */
const DRAG = 12;
const TURN = 60;

const STYLE = `
  .pager { flex: 1; min-height: 0; position: relative; overflow: clip; user-select: none; }
  .pager, .pager * { touch-action: pan-y !important; }
  .pager > div { position: absolute; inset: 0; display: flex; flex-direction: column; }
  .pager:not(.dragging) > div[inert] { visibility: hidden; }
  @media (prefers-reduced-motion: no-preference) {
    .pager:not(.dragging) > div { transition: transform 0.2s ease-out; }
    .pager:not(.dragging) > div[inert] { transition: transform 0.2s ease-out, visibility 0.2s; }
  }`;

/** Stands in for the native pager, which no browser can load. It follows a finger or a mouse. */
export function DragPager({ index, onSwipe, pages }: PagerProps) {
  const startX = useRef<number | null>(null);
  const [offset, setOffset] = useState<number | null>(null);

  function follow(event: PointerEvent) {
    if (startX.current === null) return;
    const travel = event.clientX - startX.current;
    if (offset === null && Math.abs(travel) < DRAG) return;
    // Capturing also takes the click away from whatever the drag began on.
    event.currentTarget.setPointerCapture(event.pointerId);
    setOffset(index - Math.sign(travel) in pages ? travel : 0);
  }

  function letGo() {
    if (offset !== null && Math.abs(offset) >= TURN) onSwipe(index - Math.sign(offset));
    startX.current = null;
    setOffset(null);
  }

  return (
    <div
      data-testid="pager"
      className={offset === null ? 'pager' : 'pager dragging'}
      onPointerDown={({ clientX }) => (startX.current = clientX)}
      onPointerMove={follow}
      onPointerUp={letGo}
      onPointerCancel={letGo}
      onPointerLeave={letGo}
    >
      <style href="pager" precedence="default">
        {STYLE}
      </style>
      {pages.map(
        (page, at) =>
          page && (
            <div
              key={at}
              inert={at !== index}
              aria-hidden={at !== index}
              style={{ transform: `translateX(calc(${(at - index) * 100}% + ${offset ?? 0}px))` }}
            >
              {page}
            </div>
          )
      )}
    </div>
  );
}
