/** The few colors that the widgets use. */
import { QUANTITIES, type Look } from '../core/quantities';
import { LOOKS } from '../theme/looks';

function inksOf(look: Look) {
  const { card, heading, muted, divider } = LOOKS[look];
  return { ground: card, text: heading, muted, wash: divider, rain: QUANTITIES.pop.color[look] };
}

export type Inks = ReturnType<typeof inksOf>;

export const INKS = { light: inksOf('light'), dark: inksOf('dark') };
export const GROUNDS = { light: INKS.light.ground, dark: INKS.dark.ground };
