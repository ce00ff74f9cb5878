import type { ScreenReaderAdapter } from '@/lib/adapters';

export function createBrowserScreenReader(): ScreenReaderAdapter {
  const liveRegion = document.createElement('div');
  liveRegion.role = 'status';
  liveRegion.style.cssText = 'position: fixed; width: 1px; height: 1px; overflow: hidden; opacity: 0';
  document.body.append(liveRegion);

  return {
    announceText(text) {
      liveRegion.textContent = text;
    },
    focusElement(element) {
      // Unlike a screen reader's focus, the browser's would leave a field that is being typed in.
      if (!(element instanceof HTMLElement) || document.activeElement instanceof HTMLInputElement) return;
      if (element.tabIndex < 0) element.tabIndex = -1;
      element.focus({ preventScroll: true });
    },
  };
}
