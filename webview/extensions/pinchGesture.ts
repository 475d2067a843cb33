import type { Extension } from '@codemirror/state';
import { ViewPlugin } from '@codemirror/view';
import type { PostMessage } from '../documentSync';

/** The change in finger distance for one step, about that from one font size to the next. */
const STEP_RATIO = 1.08;

function getFingerDistance({ touches }: TouchEvent): number | null {
  if (touches.length !== 2) return null;
  return Math.hypot(
    touches[0].clientX - touches[1].clientX,
    touches[0].clientY - touches[1].clientY,
  );
}

/** Reports a two-finger pinch in steps. The host answers with a new font size. */
export function createPinchGesture(postMessage: PostMessage): Extension {
  let lastStepDistance: number | null = null;

  function handleTouchMove(event: Event): void {
    const distance = getFingerDistance(event as TouchEvent);
    if (!distance || !lastStepDistance) return;
    const stepCount = Math.trunc(
      Math.log(distance / lastStepDistance) / Math.log(STEP_RATIO),
    );
    if (stepCount === 0) return;
    lastStepDistance *= STEP_RATIO ** stepCount;
    postMessage({ type: 'pinched', stepCount });
  }

  function handleTouchStart(event: TouchEvent): void {
    lastStepDistance = getFingerDistance(event);
    // A redraw can detach the touched element, whose events then no longer bubble.
    event.target?.addEventListener('touchmove', handleTouchMove, {
      passive: true,
    });
  }

  return ViewPlugin.define(({ scrollDOM }) => {
    scrollDOM.addEventListener('touchstart', handleTouchStart, {
      passive: true,
    });
    return {
      destroy: () =>
        scrollDOM.removeEventListener('touchstart', handleTouchStart),
    };
  });
}
