import { UIManager } from 'react-native';

/** A pointer that moved this far between press and release made a gesture, not a tap. */
const TAP_TOLERANCE = 10;

function getLayoutOffset(element: HTMLElement): { x: number; y: number } {
  const parent = element.offsetParent;
  const parentOffset = parent instanceof HTMLElement ? getLayoutOffset(parent) : { x: 0, y: 0 };
  return {
    x: parentOffset.x + (parent?.clientLeft ?? 0) + element.offsetLeft,
    y: parentOffset.y + (parent?.clientTop ?? 0) + element.offsetTop,
  };
}

/** On a phone, `measureLayout` ignores scroll offsets. The drag list depends on that. */
function emulateMeasureLayout(): void {
  function measureLayout(
    element: HTMLElement,
    ancestor: HTMLElement,
    _onFail: () => void,
    onSuccess: (x: number, y: number, width: number, height: number) => void,
  ): void {
    setTimeout(() => {
      if (element.isConnected && ancestor.isConnected) {
        const offset = getLayoutOffset(element);
        const origin = getLayoutOffset(ancestor);
        const { offsetWidth, offsetHeight } = element;
        onSuccess(offset.x - origin.x, offset.y - origin.y, offsetWidth, offsetHeight);
      }
    });
  }
  Object.assign(UIManager, { measureLayout });
}

/** On a phone, `onLayout` also fires for the views that a resized sibling pushes along. */
function emulateLayoutEvents(): void {
  window.ResizeObserver = class extends ResizeObserver {
    private readonly targets: WeakSet<Element>;

    constructor(callback: ResizeObserverCallback) {
      const targets = new WeakSet<Element>();
      super((entries, observer) => {
        const elements = new Set(entries.map(entry => entry.target));
        // A set's iteration includes the elements that are added during it.
        elements.forEach(({ nextElementSibling: sibling }) => sibling && elements.add(sibling));
        entries.forEach(entry => elements.delete(entry.target));
        const movedEntries = [...elements]
          .filter(target => targets.has(target))
          .map(target => ({ target, contentRect: target.getBoundingClientRect() }));
        callback(entries.concat(movedEntries as ResizeObserverEntry[]), observer);
      });
      this.targets = targets;
    }

    observe(target: Element, options?: ResizeObserverOptions): void {
      this.targets.add(target);
      super.observe(target, options);
    }

    unobserve(target: Element): void {
      this.targets.delete(target);
      super.unobserve(target);
    }
  };
}

/** A browser clicks a row that moved with the mouse. On a phone, the swipe cancels the press. */
function preventClickAfterSwipe(appElement: HTMLElement): void {
  let pressX = 0;
  appElement.addEventListener('pointerdown', event => (pressX = event.clientX), { capture: true });
  appElement.addEventListener(
    'click',
    event => {
      // `detail` is 0 for a click from the keyboard.
      if (event.detail > 0 && Math.abs(event.clientX - pressX) > TAP_TOLERANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}

/** Removes the differences from a phone that affect dragging and swiping rows. */
export function emulateLayout(appElement: HTMLElement): void {
  emulateMeasureLayout();
  emulateLayoutEvents();
  preventClickAfterSwipe(appElement);
}
