const SCROLL_KEYS = new Set(['ArrowUp', 'ArrowDown', 'PageUp', 'PageDown', 'Home', 'End']);
const REMEMBERED = 100;

const isShown = (element: Element): boolean =>
  element.isConnected && getComputedStyle(element).visibility === 'visible';
const scrolls = (element: Element): boolean =>
  element.scrollHeight > element.clientHeight &&
  getComputedStyle(element).overflowY === 'auto' &&
  isShown(element);

/** The page itself never scrolls, so the keys go to the list that is nearest to the focus. */
function focusNearestList(focused: Element): void {
  for (let around: Element | null = focused; around; around = around.parentElement) {
    if (scrolls(around)) return;
    const list = [...around.querySelectorAll('div')].find(scrolls);
    if (!list) continue;
    if (!list.hasAttribute('tabindex')) list.tabIndex = -1;
    return list.focus({ preventScroll: true });
  }
}

/** What a browser gives an ordinary page by itself, and react-native-web does not. */
export function completeKeyboard(): void {
  let focusedBefore: HTMLElement[] = [];
  addEventListener('focusin', ({ target }) => {
    focusedBefore = [...focusedBefore, target as HTMLElement].slice(-REMEMBERED);
  });
  addEventListener('keydown', event => {
    const target = event.target as HTMLElement;
    const unfocused = target === document.body;
    if (event.key === ' ' && target.matches('[role=tab], [role=switch]')) {
      event.preventDefault();
      target.click();
    } else if (event.key === 'Tab' && unfocused) {
      // A closed screen took the focus with it, so Tab goes on from where the user was before.
      focusedBefore.findLast(isShown)?.focus({ preventScroll: true });
    } else if (SCROLL_KEYS.has(event.key) || (event.key === ' ' && unfocused)) {
      const hasOwnUse = 'input, textarea, [role=textbox], [role=slider], [aria-modal]';
      if (!target.closest(hasOwnUse)) focusNearestList(target);
    }
  });
}
