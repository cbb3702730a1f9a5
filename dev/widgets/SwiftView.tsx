/** Paints the widget runtime's view tree with CSS. It knows the SwiftUI that our layout uses, roughly. */
import { useEffect, useState, type CSSProperties } from 'react';
import type { Sky } from '../../core/forecast/condition';
import { SKY_CANVAS, skyShapes } from '../../core/forecast/skyShapes';
import { SKY_SYMBOLS } from '../../targets/ios/symbols';
import { SKY_PAINT } from '../../theme/looks';
import { readPicture } from './host';
import { childrenOf, modifierOf, type ViewNode } from './runtime';

type Axis = 'width' | 'height';

const STACK_AXES: Record<string, Axis> = { HStackView: 'width', VStackView: 'height' };
const SHAPES = ['RoundedRectangleView', 'CircleView', 'AccessoryWidgetBackgroundView'];
const WEIGHTS = ['regular', 'medium', 'semibold', 'bold', 'heavy'];
const ALIGNMENTS: Record<string, string> = { leading: 'start', bottom: 'end' };

/** Shapes and spacers take all the room they are offered, and so does a stack that holds one. */
function isGreedy(node: ViewNode, axis: Axis, stackAxis?: Axis): boolean {
  if (modifierOf(node, 'frame')?.[axis] !== undefined) return false;
  if (node.type === 'SpacerView') return axis === stackAxis;
  if (SHAPES.includes(node.type) || modifierOf(node, 'containerBackground')) return true;
  return childrenOf(node).some((child) => isGreedy(child, axis, STACK_AXES[node.type]));
}

function boxStyle(node: ViewNode, stackAxis?: Axis): CSSProperties {
  const extent = (axis: Axis) =>
    modifierOf(node, 'frame')?.[axis] ??
    (axis !== stackAxis && isGreedy(node, axis) ? '100%' : undefined);
  const {
    all = 0,
    vertical = all,
    leading = all,
    trailing = all,
  } = modifierOf(node, 'padding') ?? {};
  const { x = 0, y = 0 } = modifierOf(node, 'offset') ?? {};
  const ground = modifierOf(node, 'containerBackground')?.style;
  const lines = modifierOf(node, 'lineLimit')?.limit;
  const canShrink =
    stackAxis === 'width' ? lines || node.type === 'VStackView' : lines && lines > 1;
  return {
    position: 'relative',
    boxSizing: 'border-box',
    gridArea: '1 / 1',
    flex:
      stackAxis && isGreedy(node, stackAxis, stackAxis) ? '1 1 0' : `0 ${canShrink ? 1 : 0} auto`,
    width: extent('width'),
    height: extent('height'),
    minWidth: 0,
    maxWidth: '100%',
    padding: `${vertical}px ${trailing}px ${vertical}px ${leading}px`,
    translate: `${x}px ${y}px`,
    color: modifierOf(node, 'foregroundStyle')?.style?.color,
    background: ground?.colors ? `linear-gradient(${ground.colors.join()})` : ground?.color,
    textAlign: modifierOf(node, 'multilineTextAlignment') && 'center',
  };
}

export function SwiftView({ node, stackAxis }: { node: ViewNode; stackAxis?: Axis }) {
  const { type, props } = node;
  const style = boxStyle(node, stackAxis);
  const alignItems = ALIGNMENTS[props.alignment ?? ''] ?? 'center';
  const children = childrenOf(node).map((child, index) => (
    <SwiftView key={index} node={child} stackAxis={STACK_AXES[type]} />
  ));
  const box = (own: CSSProperties) => <div style={{ ...style, ...own }}>{children}</div>;

  switch (type) {
    case 'HStackView':
      return box({ display: 'flex', alignItems, gap: props.spacing });
    case 'VStackView':
      return box({ display: 'flex', flexDirection: 'column', alignItems, gap: props.spacing });
    case 'ZStackView':
      return box({
        display: 'grid',
        gridTemplate: '100% / 100%',
        justifyItems: 'center',
        alignItems,
      });
    case 'SpacerView':
      return box({});
    case 'RoundedRectangleView':
    case 'CircleView':
      return box({ background: 'currentColor', borderRadius: props.cornerRadius ?? '50%' });
    case 'AccessoryWidgetBackgroundView':
      return box({ background: '#FFFFFF2E', borderRadius: '50%' });
    case 'TextView':
      return <FittedText node={node} style={style} />;
    case 'ImageView':
      return props.uiImage ? (
        <Picture node={node} style={style} />
      ) : (
        <SkySymbol node={node} style={style} />
      );
    default:
      throw new Error(`The preview cannot paint a ${type}`);
  }
}

interface LeafProps {
  node: ViewNode;
  style: CSSProperties;
}

function FittedText({ node, style }: LeafProps) {
  const { size = 17, weight = 'regular' } = modifierOf(node, 'font') ?? {};
  const least = size * (modifierOf(node, 'minimumScaleFactor')?.factor ?? 1);
  const lines = modifierOf(node, 'lineLimit')?.limit;

  function shrinkToFit(text: HTMLElement | null) {
    for (let points = size; text && points >= least - 0.01; points -= 0.5) {
      text.style.fontSize = `${points}px`;
      if (text.scrollWidth <= text.clientWidth && text.scrollHeight <= text.clientHeight + 1) {
        return;
      }
    }
  }

  return (
    <span
      ref={shrinkToFit}
      className={lines === 1 ? 'one-line' : 'many-lines'}
      style={{
        ...style,
        fontSize: size,
        fontWeight: 400 + 100 * WEIGHTS.indexOf(weight),
        WebkitLineClamp: lines,
      }}
    >
      {node.props.text}
    </span>
  );
}

function Picture({ node, style }: LeafProps) {
  const [png, setPng] = useState<string>();
  useEffect(() => void readPicture(node.props.uiImage!).then(setPng), [node]);
  return <img src={png} alt="" style={style} />;
}

/** SF Symbols exist only on Apple's systems, so the app's own picture of that sky stands in. */
function SkySymbol({ node, style }: LeafProps) {
  const name = node.props.systemName;
  const [sky, names] =
    Object.entries(SKY_SYMBOLS).find(([, own]) => own.some((it) => it === name)) ?? [];
  const shapes = sky ? skyShapes(sky as Sky, names?.[1] === name, SKY_PAINT) : [];
  const size = 1.35 * (modifierOf(node, 'font')?.size ?? 0);
  return (
    <svg viewBox={SKY_CANVAS} strokeLinecap="round" style={{ ...style, width: size, height: size }}>
      {shapes.map((shape, index) => (
        <path key={index} {...shape} {...{ [shape.stroke ? 'stroke' : 'fill']: 'currentColor' }} />
      ))}
    </svg>
  );
}
