import {
  DASH,
  formatNumber,
  unitOf,
  type FormatOptions,
  type QuantityId,
} from '../core/quantities';
import { useUnits } from '../state/userData';
import { Text, type TextProps } from './Text';

export interface FigureProps extends Omit<TextProps, 'children'>, FormatOptions {
  quantity: QuantityId;
  /** In US units. */
  value: number | null;
  unitColor?: string;
}

/** A value in the user's units: a bold number with a small unit, or a dash. */
export function Figure({ quantity, value, unitColor, decimals, signed, ...rest }: FigureProps) {
  const units = useUnits();
  const number = formatNumber(quantity, value, units, { decimals, signed });
  const unit = number === DASH ? '' : unitOf(quantity, units);
  const isDegrees = unit.startsWith('°');
  return (
    <Text variant="figure" {...rest}>
      {isDegrees ? `${number}°` : number}
      {unit !== '' && !isDegrees && (
        <Text variant="unit" color={unitColor}>
          {unit === '%' ? unit : `\u00A0${unit}`}
        </Text>
      )}
    </Text>
  );
}
