/**
 * Runs in the page. Playwright's own scripts run in an isolated world with separate prototypes, so
 * the wrapped methods see only the app's calls, and any other focus or scroll is the test's.
 */
function installTapListeners() {
  const isInstalled = 'tapCount' in window;
  window.tapCount = 0;
  if (isInstalled) return;

  const scrollOffsets = new WeakMap();
  const elementsScrolledByApp = new WeakSet();
  let elementFocusedByApp = null;
  let pointerTarget = null;
  let isKeyDown = false;

  function observeMethod(prototype, methodName, onCall) {
    const originalMethod = prototype[methodName];
    prototype[methodName] = function callObservedMethod(...methodArguments) {
      onCall(this);
      return originalMethod.apply(this, methodArguments);
    };
  }

  function addListener(type, listener) {
    window.addEventListener(type, listener, { capture: true });
  }

  /** One swipe for each viewport height by which the test scrolled `target` into view. */
  function countSwipes(target) {
    let swipeCount = 0;
    for (let element = target; element; element = element.parentElement) {
      const distance = Math.abs(element.scrollTop - (scrollOffsets.get(element) ?? 0));
      scrollOffsets.set(element, element.scrollTop);
      if (!elementsScrolledByApp.delete(element) && distance > 0) {
        swipeCount += Math.ceil(distance / element.clientHeight);
      }
    }
    return swipeCount;
  }

  observeMethod(window.HTMLElement.prototype, 'focus', (element) => {
    elementFocusedByApp = element;
  });
  observeMethod(window.Element.prototype, 'scroll', (element) =>
    elementsScrolledByApp.add(element),
  );

  addListener('pointerdown', ({ target }) => {
    pointerTarget = target;
    window.tapCount += 1 + countSwipes(target);
  });
  addListener('keydown', () => {
    isKeyDown = true;
    window.tapCount += 1;
  });
  addListener('keyup', () => {
    isKeyDown = false;
  });
  // `locator.fill` inserts text without key events.
  addListener('input', ({ data }) => {
    if (!isKeyDown) window.tapCount += data?.length ?? 1;
  });
  addListener('focusin', ({ target }) => {
    const isAccountedFor = target === elementFocusedByApp || target === pointerTarget;
    elementFocusedByApp = null;
    pointerTarget = null;
    if (!isAccountedFor && target.matches('input, textarea')) {
      window.tapCount += 1 + countSwipes(target);
    }
  });
}

/**
 * Returns the touches that `performJob()` cost on `page`: each tap, key and swipe, and a tap for
 * each text field that the test focused without one.
 */
export async function countTaps(page, performJob) {
  await page.evaluate(installTapListeners);
  await performJob();
  return page.evaluate(() => window.tapCount);
}
