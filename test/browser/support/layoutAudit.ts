import {typography} from '../../../src/theme';

// The functions passed to `page.evaluate` run in the browser, so each declares its own helpers.

/** Visible text that is a raw translation key, clipped, split inside a word, or outside the window. */
export const findTextProblems = page =>
  page.evaluate(() => {
    const RAW_KEY = /^[a-z]+[A-Za-z]*(\.[a-z][A-Za-z0-9_]+)+$|\{\{/;
    // Checksums, e-mail addresses and other long tokens have to wrap.
    const WORD = /(?<![\p{L}\d@.])\p{L}{2,30}(?![\p{L}\d@])/gu;
    const TOLERANCE_PX = 1;

    const getLineRects = (node, start = 0, end = node.length) => {
      const range = document.createRange();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()].filter(rect => rect.width > 0);
    };

    const isClippedHorizontally = (element, rect) => {
      for (let parent = element; parent; parent = parent.parentElement) {
        const {overflowX} = getComputedStyle(parent);
        if (overflowX === 'auto' && parent.scrollHeight <= parent.clientHeight) {
          return false;
        }
        const bounds = parent.getBoundingClientRect();
        const isBoundary = overflowX !== 'visible' || parent.hasAttribute('role');
        if (
          isBoundary &&
          (rect.right > bounds.right + TOLERANCE_PX || rect.left < bounds.left - TOLERANCE_PX)
        ) {
          return true;
        }
      }
      return false;
    };

    const problems = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement;
      const text = node.data;
      if (!element.checkVisibility() || element.closest('[aria-hidden="true"], select, textarea')) {
        continue;
      }
      if (RAW_KEY.test(text)) {
        problems.push(`Raw key: ${text}`);
      }
      // A top bar's subtitle repeats user text and is truncated by design.
      const isSubtitle =
        element.previousElementSibling?.role === 'heading' &&
        getComputedStyle(element).textOverflow === 'ellipsis';
      for (const word of isSubtitle ? [] : text.matchAll(WORD)) {
        const rects = getLineRects(node, word.index, word.index + word[0].length);
        if (rects.length > 1) {
          problems.push(`Split word: ${word[0]}`);
        } else if (rects.some(rect => isClippedHorizontally(element, rect))) {
          problems.push(`Clipped: ${text}`);
        }
      }
    }
    if (document.documentElement.scrollWidth > window.innerWidth) {
      problems.push('The page overflows horizontally');
    }
    return [...new Set(problems)];
  });

export const findSmallTargets = (page, minimumSize) =>
  page.evaluate(size => {
    const selector =
      'button, input, textarea, select, [role=tab], [role=radio], [role=checkbox], [role=switch]';
    return [...document.querySelectorAll(selector)]
      .filter(element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .filter(element => element.offsetWidth < size || element.offsetHeight < size)
      .map(
        element =>
          `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth}×${
            element.offsetHeight
          }`,
      );
  }, minimumSize);

/** Enlarges the theme's text styles as the system's text size does, but without per-text limits. */
export const scaleText = (page, factor) => {
  const createRule = (property, value) =>
    `[style*="${property}: ${value}px"] {${property}: ${value * factor}px !important}`;
  const rules = Object.values(typography).flatMap(({fontSize, lineHeight = fontSize}) => [
    createRule('font-size', fontSize),
    createRule('line-height', lineHeight),
  ]);
  return page.addInitScript(css => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(css);
    document.adoptedStyleSheets = [sheet];
  }, rules.join('\n'));
};
