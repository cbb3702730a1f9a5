/** A phone's text size setting, for the preview. React Native for the web has none. */
import type { Page } from '@playwright/test';

/** Runs in the page. It enlarges each text as a phone does, up to that text's own limit. */
function enlargeText() {
  const sheet = new CSSStyleSheet();
  // Unless told to, text and pictures shrink to fit only in a browser.
  sheet.replaceSync(`[data-scaled] {
      --scale: min(var(--font-scale, 1), var(--limit));
      font-size: calc(var(--size) * var(--scale)) !important;
      line-height: calc(var(--line) * var(--scale)) !important;
    }
    :where(#root *) { flex-shrink: 0 }`);
  document.adoptedStyleSheets.push(sheet);

  // `maxFontSizeMultiplier` never reaches the DOM, so it is read from React's own tree.
  const limits = new WeakMap();
  function readLimits(parent, inherited) {
    for (let fiber = parent.child; fiber; fiber = fiber.sibling) {
      const limit = fiber.memoizedProps?.maxFontSizeMultiplier ?? inherited;
      if (fiber.stateNode instanceof Element) limits.set(fiber.stateNode, limit);
      readLimits(fiber, limit);
    }
  }

  new MutationObserver(() => {
    const texts = [...document.querySelectorAll('#root :is([dir=auto], [dir=auto] span)')].filter(
      (text) => text.dataset.scaled !== text.className,
    );
    if (texts.length === 0) return;
    const [, app] = Object.entries(document.getElementById('root')).find(([key]) =>
      key.startsWith('__reactContainer'),
    );
    readLimits(app.stateNode.current, 'infinity');
    for (const text of texts) delete text.dataset.scaled;
    const sizes = texts.map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      return { '--size': fontSize, '--line': lineHeight, '--limit': limits.get(text) };
    });
    texts.forEach((text, index) => {
      for (const entry of Object.entries(sizes[index])) text.style.setProperty(...entry);
      text.dataset.scaled = text.className;
    });
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['class'] });
}

/** Call it before the app opens. */
export async function allowTextScale(page: Page): Promise<void> {
  await page.addInitScript(enlargeText);
  // Layouts that make room for large text ask `Dimensions`, whose scale is a constant on the web.
  await page.route('**/entry-*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', 'fontScale:self.fontScale??1,');
    await route.fulfill({ response, body });
  });
}

export const setTextScale = (page: Page, scale: number) =>
  page.evaluate(async (fontScale) => {
    Object.assign(self, { fontScale });
    document.documentElement.style.setProperty('--font-scale', String(fontScale));
    visualViewport.dispatchEvent(new Event('resize'));
    // One frame to render, and one for whatever measures itself.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, scale);
