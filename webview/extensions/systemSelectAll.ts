// Only the visible lines are in the DOM, so the system's Select all can stop at the viewport.

import { selectAll } from '@codemirror/commands';
import type { Extension } from '@codemirror/state';
import { ViewPlugin } from '@codemirror/view';

// A tap fires its mouse events after `pointerup`, so both kinds are tracked.
const PRESS_EVENTS = ['pointerdown', 'mousedown'];
const RELEASE_EVENTS = ['pointerup', 'pointercancel', 'mouseup', 'contextmenu'];
const POINTER_EVENTS = [...PRESS_EVENTS, ...RELEASE_EVENTS];

class PointerTracker {
  isPressed = false;

  constructor() {
    POINTER_EVENTS.forEach(type => window.addEventListener(type, this, true));
  }

  handleEvent({ type }: Event): void {
    this.isPressed = PRESS_EVENTS.includes(type);
  }

  destroy(): void {
    POINTER_EVENTS.forEach(type =>
      window.removeEventListener(type, this, true),
    );
  }
}

export const systemSelectAll: Extension = ViewPlugin.fromClass(PointerTracker, {
  eventObservers: {
    // Select all and a press below the last line both target the content element.
    // The event is not cancelled, so that the system shows its handles and menu.
    selectstart({ target }, view) {
      if (target === view.contentDOM && !this.isPressed) selectAll(view);
    },
  },
});
