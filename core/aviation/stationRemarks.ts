/** A METAR's remarks about the station itself: its kind, and what is broken or estimated. */
import { clockTime, phrase } from './phrases';
import { fixed, rule } from './rules';

export const STATION_REMARKS = [
  // Many stations type a zero for the letter O.
  rule(
    /A[O0]([12])(A?)/,
    (_, kind, attended) =>
      `automated station that ${kind === '2' ? 'can' : 'cannot'} tell rain from snow${attended && ', with an observer on duty'}`,
  ),
  fixed({
    RMK: 'remarks follow',
    $: 'the station needs maintenance',
    SLPNO: 'sea-level pressure is not available',
    RVRNO: 'runway visual range is not available',
    PNO: 'the rain gauge is not working',
    PWINO: 'the precipitation type sensor is not working',
    FZRANO: 'the freezing rain sensor is not working',
    TSNO: 'the lightning detector is not working',
    'WIND SENSOR OFFLINE': 'the wind sensor is not working',
    'WND DATA ESTMD': 'the wind is estimated',
    'ALSTG ESTMD': 'the altimeter setting is estimated',
    'ALSTG/SLP ESTMD': 'the altimeter setting and sea-level pressure are estimated',
    NOSPECI: 'the station sends no special reports',
  }),
  // Anywhere but at the end, these are ordinary words.
  rule(/FIRST(?=$| \$)/, () => 'first report after a break'),
  rule(/LAST(?=$| \$)/, () => 'last report before a break'),
  rule(/COR (\d{4})Z?/, (context, time) => phrase('corrected at', clockTime(context, time))),
];
