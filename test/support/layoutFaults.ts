/**
 * Runs in the preview's page, through `locator.evaluate`. It names each text under `root` that is
 * cut off, split inside a word or laid over something else, and each control too small for a thumb.
 */
export function layoutFaults(root: Element): string[] {
  const TOUCH_SIZE = 44;
  const SLACK = 1.5;
  /** The share of a line's box that is blank, above its letters and below them. */
  const LEADING = 0.2;
  const ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];

  /** These lie over a picture, or pass under the controls with it. */
  const OVERLAYS = '[data-testid=chart-reading], [data-testid=markers]';

  const faults = new Set<string>();
  const nameOf = (node) => `"${(node.ariaLabel ?? node.textContent).slice(0, 40) || 'a picture'}"`;
  const coveredTabs = [...root.querySelectorAll('[aria-hidden=true]:has([role=heading])')];
  const all = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true }) &&
        !coveredTabs.some((tab) => tab.contains(element)),
    );

  function linesOf(text, from, to) {
    const range = new Range();
    range.setStart(text, from);
    range.setEnd(text, to);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(
        ({ x, y, width, height: h }) =>
          new DOMRect(x, y + h * LEADING, width, h * (1 - 2 * LEADING)),
      );
  }

  /** The element and its ancestors, up to the one that scrolls along this axis. */
  function holdersOf(element, overflow) {
    if (!root.contains(element) || /auto|scroll/.test(getComputedStyle(element)[overflow])) {
      return [];
    }
    return [element, ...holdersOf(element.parentElement, overflow)];
  }

  /** An edge that shows: it clips, or it ends a ground. */
  function hasEdge(element) {
    const { overflow, backgroundColor, backgroundImage } = getComputedStyle(element);
    return (
      overflow !== 'visible' || backgroundImage !== 'none' || backgroundColor !== 'rgba(0, 0, 0, 0)'
    );
  }

  const edgesOf = (element, overflow) =>
    holdersOf(element, overflow)
      .filter(hasEdge)
      .map((holder) => holder.getBoundingClientRect());
  const leaves = (box, from, to) => (edge) =>
    box[from] < edge[from] - SLACK || box[to] > edge[to] + SLACK;
  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;

  // What scrolls may pass under what floats, so only things that move together are compared.
  const layerOf = (element) => element.closest(OVERLAYS) ?? holdersOf(element, 'overflow').at(-1);
  const marks = all('svg:not([role=slider] *)').map((element) => ({
    element,
    box: element.getBoundingClientRect(),
    layer: layerOf(element),
  }));

  for (const element of all('*')) {
    for (const text of [...element.childNodes].filter((node) => node instanceof Text)) {
      const [sides, ends] = [edgesOf(element, 'overflowX'), edgesOf(element, 'overflowY')];
      const layer = layerOf(element);
      for (const { 0: word, index } of text.data.matchAll(/[^\s\u200B/–-]+/g)) {
        const lines = linesOf(text, index, index + word.length);
        if (lines.length > 1) faults.add(`"${word}" is split across lines`);
        for (const box of lines) {
          if (sides.some(leaves(box, 'left', 'right')) || ends.some(leaves(box, 'top', 'bottom'))) {
            faults.add(`${nameOf(element)} is cut off`);
          }
          marks.push({ element, box, layer });
        }
      }
    }
  }

  marks.forEach((a, index) => {
    for (const b of marks.slice(index + 1)) {
      if (a.layer === b.layer && a.element !== b.element && overlap(a.box, b.box)) {
        faults.add(`${nameOf(a.element)} overlaps ${nameOf(b.element)}`);
      }
    }
  });

  for (const control of all(['input', ...ROLES.map((role) => `[role=${role}]`)].join())) {
    const { width, height } = control.getBoundingClientRect();
    if (control.ariaDisabled !== 'true' && Math.round(Math.min(width, height)) < TOUCH_SIZE) {
      faults.add(`${nameOf(control)} is only ${Math.round(width)} by ${Math.round(height)}`);
    }
  }
  return [...faults];
}
