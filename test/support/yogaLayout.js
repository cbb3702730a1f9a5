/**
 * Runs in the preview's page. It lays the page out again with Yoga, set up as React Native has it,
 * and names each box that a phone would give another size than the browser did.
 */
import Yoga, {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout';

/** The two share out a row's spare width a little differently, and Yoga knows no baselines here. */
const TOLERANCE = { width: 32, height: 4 };

const SIZES = ['width', 'height', 'min-width', 'min-height', 'max-width', 'max-height'];
const KEYWORDS = {
  'flex-direction': FlexDirection,
  'flex-wrap': Wrap,
  'justify-content': Justify,
  'align-items': Align,
  'align-self': Align,
  'align-content': Align,
};

const config = Yoga.Config.create();
config.setErrata(Errata.All);
config.setPointScaleFactor(0);

const pascal = (name) => name.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());

function applyStyle(node, style) {
  const word = (name) => String(style.get(name));
  const length = (name) => {
    const { unit, value } = style.get(name);
    return { px: value, number: value, percent: `${value}%` }[unit];
  };
  for (const name of SIZES) node[`set${pascal(name)}`](length(name));
  for (const [name, values] of Object.entries(KEYWORDS)) {
    const value = values[pascal(word(name))];
    if (value !== undefined) node[`set${pascal(name)}`](value);
  }
  for (const side of ['top', 'right', 'bottom', 'left']) {
    const edge = Edge[pascal(side)];
    node.setPosition(edge, length(side));
    node.setMargin(edge, length(`margin-${side}`));
    node.setPadding(edge, length(`padding-${side}`));
    node.setBorder(edge, length(`border-${side}-width`));
  }
  node.setGap(Gutter.Row, length('row-gap'));
  node.setGap(Gutter.Column, length('column-gap'));
  if (word('position') === 'absolute') node.setPositionType(PositionType.Absolute);
  if (/auto|scroll/.test(word('overflow'))) node.setOverflow(Overflow.Scroll);
  if (word('flex-basis') === '0%') return node.setFlex(length('flex-grow'));
  node.setFlexGrow(length('flex-grow'));
  node.setFlexShrink(length('flex-shrink'));
  node.setFlexBasis(length('flex-basis') ?? 'auto');
}

function measure(element, room) {
  const copy = document.body.appendChild(element.cloneNode(true));
  const maxWidth = Number.isNaN(room) ? 'none' : `${Math.max(room, 0) + 0.01}px`;
  copy.style.cssText += `;position: fixed; inset: auto; transform: none; padding: 0; border: 0;
    width: max-content; min-width: 0; max-width: ${maxWidth}; height: auto; min-height: 0`;
  const { width, height } = copy.getBoundingClientRect();
  copy.remove();
  return { width, height };
}

function boxesIn(parent) {
  return [...parent.children].flatMap((element) => {
    const { display, width, height } = getComputedStyle(element);
    if (display === 'none') return [];
    if (display === 'contents') return boxesIn(element);
    const inner = display === 'flex' ? boxesIn(element) : null;
    return { element, inner, width: parseFloat(width), height: parseFloat(height) };
  });
}

function nodeOf(box) {
  const node = (box.node = Yoga.Node.create(config));
  applyStyle(node, box.element.computedStyleMap());
  if (box.inner) box.inner.forEach((child, index) => node.insertChild(nodeOf(child), index));
  else node.setMeasureFunc((room) => measure(box.element, room));
  return node;
}

/** A wrong width spreads inward and a wrong height outward, so only where each starts is named. */
function faultsIn(box) {
  const phone = box.node.getComputedLayout();
  const differs = (side) => Math.abs(phone[side] - box[side]) > TOLERANCE[side];
  const within = differs('width') ? [] : (box.inner ?? []).flatMap(faultsIn);
  if (within.length > 0 || !(differs('width') || differs('height'))) return within;
  const size = ({ width, height }) => `${Math.round(width)}×${Math.round(height)}`;
  return `"${box.element.textContent.slice(0, 40)}" is ${size(phone)}, not ${size(box)}`;
}

window.yogaFaults = () => {
  const [app] = boxesIn(document.getElementById('root'));
  // Unless told to, text and pictures shrink only in a browser.
  const rule = document.head.appendChild(document.createElement('style'));
  rule.textContent = '* { flex-shrink: 0 }';
  nodeOf(app).calculateLayout(app.width, app.height);
  rule.remove();
  return [faultsIn(app)].flat();
};
