import type { KeyEvent } from '@steady-set/core/settings/keyDebouncer';

import type { HardwareKeys, KeyHandler } from './types';

function isTargetWithin(event: KeyboardEvent, selector: string): boolean {
  return event.target instanceof Element && event.target.closest(selector) !== null;
}

function getEventType(event: KeyboardEvent): KeyEvent['type'] {
  if (event.type === 'keyup') return 'release';
  return event.repeat ? 'repeat' : 'press';
}

export function createHardwareKeys(): HardwareKeys {
  let currentHandler: KeyHandler | null = null;
  let isTabNavigating = false;

  function isForFocusedControl(event: KeyboardEvent): boolean {
    if (isTargetWithin(event, 'input, textarea, [aria-modal="true"]')) return true;
    // A slider reached with Tab keeps its arrow keys. One that was dragged leaves them to pedals.
    return (
      isTabNavigating && event.code.startsWith('Arrow') && isTargetWithin(event, '[role="slider"]')
    );
  }

  function handleKeyEvent(event: KeyboardEvent): void {
    if (event.code === 'Tab') isTabNavigating = true;
    if (event.ctrlKey || event.altKey || event.metaKey || isForFocusedControl(event)) return;

    const { code, timeStamp: timestampMs } = event;
    if (currentHandler?.({ code, type: getEventType(event), timestampMs })) {
      // Otherwise Space would also press the focused button, and PageDown would scroll.
      event.preventDefault();
      event.stopPropagation();
    }
  }

  window.addEventListener('keydown', handleKeyEvent, { capture: true });
  window.addEventListener('keyup', handleKeyEvent, { capture: true });
  window.addEventListener('pointerdown', () => (isTabNavigating = false), { capture: true });

  return {
    Listener: () => null,
    setHandler(handler) {
      currentHandler = handler;
      return () => {
        if (currentHandler === handler) currentHandler = null;
      };
    },
  };
}
