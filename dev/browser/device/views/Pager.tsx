import { clamp } from 'es-toolkit';
import { useRef, useState, type PointerEvent, type ReactElement } from 'react';
import type { PagerProps } from '../../../../mobile/src/device/views';
import './views.css';

/** A shorter move is still a tap. */
const DRAG_START = 10;
const PAGE_TURN = 60;

/** Follows a finger or a mouse. */
export default function Pager({ page, onPageChange, children }: PagerProps): ReactElement {
  const startX = useRef<number | null>(null);
  const [drag, setDrag] = useState<number | null>(null);

  function handleMove(event: PointerEvent): void {
    if (startX.current === null || event.buttons === 0) {
      return;
    }
    const distance = event.clientX - startX.current;
    if (drag !== null || Math.abs(distance) > DRAG_START) {
      // Capturing also keeps the release from pressing whatever is under the pointer.
      event.currentTarget.setPointerCapture(event.pointerId);
      setDrag(distance);
    }
  }

  function handleEnd(): void {
    startX.current = null;
    setDrag(null);
  }

  function handleRelease(event: PointerEvent): void {
    const distance = event.clientX - (startX.current ?? event.clientX);
    const next = clamp(page - Math.sign(distance), 0, children.length - 1);
    if (Math.abs(distance) > PAGE_TURN && next !== page) {
      onPageChange(next);
    }
    handleEnd();
  }

  return (
    <div
      className="pager"
      data-dragging={drag !== null}
      onPointerDown={event => (startX.current = event.clientX)}
      onPointerMove={handleMove}
      onPointerUp={handleRelease}
      onPointerCancel={handleEnd}>
      {children.map((child, index) => (
        <div
          key={child.key ?? index}
          className="pager-page"
          inert={index !== page}
          aria-hidden={index !== page}
          style={{ translate: `calc(${(index - page) * 100}% + ${drag ?? 0}px)` }}>
          {child}
        </div>
      ))}
    </div>
  );
}
