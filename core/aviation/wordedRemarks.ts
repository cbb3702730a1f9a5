/** A METAR's remarks in shorthand: what began and ended, what varies, and what was seen where. */
import { listWords } from '../wording';
import { COVERS, WIND, windWords } from './conditions';
import {
  bearing,
  BOUNDS,
  clockTime,
  compassWords,
  height,
  MILES,
  phrase,
  sight,
  speed,
} from './phrases';
import { anyOf, fixed, rule, type Context } from './rules';
import { WEATHER, WEATHER_KIND, weatherWords } from './weatherWords';

const POINT = '[NS][EW]?|[EW]';
const POINTS = `(?:${POINT})(?:-(?:${POINT}))*`;

/** Where a second sensor stands, or which way an observer looked. */
const SITE = String.raw`RWY ?\d\d?[LCR]?|${POINTS}`;

const arc = (points: string) => points.split('-').map(compassWords).join(' through ');

const siteWords = (site: string) =>
  site.startsWith('RWY') ? `at runway ${site.slice(3).trim()}` : site && `to the ${arc(site)}`;

const FREQUENCIES: Record<string, string> = {
  OCNL: 'occasional',
  FRQ: 'frequent',
  CONS: 'continuous',
  INTMT: 'intermittent',
};

const SIGHTS: Record<string, string> = {
  CB: 'thunderclouds',
  CBMAM: 'thunderclouds with hanging pouches (mammatus)',
  TCU: 'towering cumulus clouds',
  ACC: 'turreted mid-level clouds',
  SCSL: 'low lens-shaped clouds',
  ACSL: 'mid-level lens-shaped clouds',
  CCSL: 'high lens-shaped clouds',
  'ROTOR CLD': 'rotor cloud',
  VIRGA: 'precipitation that does not reach the ground (virga)',
  TORNADO: 'tornado',
  WATERSPOUT: 'waterspout',
  'FUNNEL CLOUD': 'funnel cloud',
  'VLY FG': 'valley fog',
  'FG BANK': 'fog bank',
};

const STROKES: Record<string, string> = {
  IC: 'within clouds',
  CC: 'cloud to cloud',
  CG: 'cloud to ground',
  CA: 'cloud to air',
};

const WHEREABOUTS: Record<string, string> = {
  DSNT: 'in the distance',
  VC: 'nearby',
  OHD: 'overhead',
  OMTNS: 'over the mountains',
  ALQDS: 'in all directions',
  ALQS: 'in all directions',
  ALQD: 'in all directions',
};

const JOINERS: Record<string, string> = { AND: 'and', THRU: 'through', '-': 'through' };
const MOVES: Record<string, string> = { MOV: 'moving', MOVG: 'moving', MOVD: 'that moved' };

function subjectWords(code: string): string {
  if (!code.startsWith('LTG')) return SIGHTS[code] ?? weatherWords(code);
  const strokes = code
    .slice(3)
    .match(/../g)
    ?.map((stroke) => STROKES[stroke]!);
  return strokes ? `lightning (${listWords(strokes)})` : 'lightning';
}

/** "DSNT W AND NW" gives "in the distance to the west and northwest". */
function placeWords(places: string): string {
  const codes = places.split(' ').filter(Boolean);
  const isPoint = (code = 'AND') => !(code in WHEREABOUTS || code in JOINERS);
  const words = codes.map((code, index) => {
    if (!isPoint(code)) return WHEREABOUTS[code] ?? JOINERS[code];
    if (isPoint(codes[index - 1])) return `and ${arc(code)}`;
    return isPoint(codes[index - 2]) && codes[index - 1]! in JOINERS ? arc(code) : siteWords(code);
  });
  return words.join(' ');
}

const SIGHTING = rule(
  [
    `(?:(${anyOf(FREQUENCIES)}) )?`,
    `(LTG(?:${anyOf(STROKES)})*|${anyOf(SIGHTS)}|${WEATHER})`,
    `((?:(?: (?:${anyOf(JOINERS)}))? (?:${anyOf(WHEREABOUTS)}|${POINTS}))*)`,
    `(?: (${anyOf(MOVES)}) (${POINTS})| (STNRY?)| (DSIPTD))?`,
  ].join(''),
  (_, frequency, subject, places, move, toward, isStill, isGone) =>
    phrase(
      FREQUENCIES[frequency] ?? '',
      subjectWords(subject),
      placeWords(places),
      move && `${MOVES[move]} ${arc(toward)}`,
      isStill && 'and not moving',
      isGone && 'died away',
    ),
);

const TIMED_WEATHER = String.raw`(${WEATHER_KIND})((?:[BE](?:\d{4}|\d\d|MM))+)`;

/** "RAB05E30SNB20" gives "rain began at 3:05 pm and ended at 3:30 pm; snow began at 3:20 pm". */
function beginningsAndEnds(context: Context, code: string): string | null {
  const stories = [];
  for (const [, kind, changes] of code.matchAll(new RegExp(TIMED_WEATHER, 'g'))) {
    const events = [];
    for (const [, change, digits] of changes!.matchAll(/([BE])(\d+|MM)/g)) {
      const time = digits === 'MM' ? 'an unknown time' : clockTime(context, digits!);
      if (time === null) return null;
      events.push(`${change === 'B' ? 'began' : 'ended'} at ${time}`);
    }
    stories.push(`${weatherWords(kind!)} ${listWords(events)}`);
  }
  return stories.join('; ');
}

const DISTANCE = String.raw`([MP]?)(\d{4}|${MILES})`;
const VIEWPOINTS: Record<string, string> = { SFC: 'at ground level', TWR: 'from the tower' };

/** "NE-E 2 W 1/2" gives "2 mi to the northeast through east and 0.5 mi to the west". */
function sectorWords(context: Context, sectors: string): string {
  const found = sectors.matchAll(new RegExp(` (${POINTS}) ${DISTANCE}`, 'g'));
  return listWords(
    [...found].map(
      ([, points, bound, distance]) =>
        `${BOUNDS[bound!]}${sight(context, distance!)} ${siteWords(points!)}`,
    ),
  );
}

export const WORDED_REMARKS = [
  rule(/PK WND (\d{3})(\d{2,3})\/(\d{4}|\d\d)/, (context, from, knots, time) =>
    phrase(
      `peak wind of ${speed(context, knots)} from the`,
      bearing(from),
      'at',
      clockTime(context, time),
    ),
  ),
  rule(/WSHFT (\d{4}|\d\d)( FROPA)?/, (context, time, isFront) =>
    phrase('wind shifted at', clockTime(context, time), isFront && 'as a front passed'),
  ),
  rule(`HARBOR WIND ${WIND}`, (context, from, knots, gust) =>
    phrase('in the harbor,', windWords(context, from, knots, gust)),
  ),
  rule(`((?:${TIMED_WEATHER})+)`, beginningsAndEnds),
  rule(
    `(?:(SFC|TWR) )?VIS ${DISTANCE}(?:V${DISTANCE})?(?: (${SITE}))?`,
    (context, viewpoint, lowBound, low, highBound, high, site) =>
      phrase(
        'visibility',
        high && 'varying from',
        BOUNDS[lowBound] + sight(context, low),
        high && `to ${BOUNDS[highBound]}${sight(context, high)}`,
        VIEWPOINTS[viewpoint] ?? '',
        siteWords(site),
      ),
  ),
  rule(
    `VIS((?: ${POINTS} ${DISTANCE})+)`,
    (context, sectors) => `visibility ${sectorWords(context, sectors)}`,
  ),
  rule(String.raw`CIG (\d{3})(?:V(\d{3}))?(?: (${SITE}))?`, (context, low, high, site) =>
    phrase(
      'cloud ceiling',
      high && 'varying from',
      height(context, low),
      high && `to ${height(context, high)}`,
      siteWords(site),
    ),
  ),
  rule(
    `(CIG|VIS) LWR (${SITE})`,
    (_, what, site) =>
      `${what === 'CIG' ? 'cloud ceiling' : 'visibility'} lower ${siteWords(site)}`,
  ),
  rule(String.raw`(${anyOf(COVERS)})(\d{3})? V (${anyOf(COVERS)})`, (context, from, base, to) =>
    phrase(
      `varying between ${COVERS[from]} and ${COVERS[to]}`,
      base && `at ${height(context, base)}`,
    ),
  ),
  rule(
    String.raw`(${WEATHER_KIND}) (?:${anyOf(COVERS)})(\d{3})`,
    (context, kind, base) =>
      `the layer at ${Number(base) ? height(context, base) : 'ground level'} is ${weatherWords(kind)}`,
  ),
  rule(`(VISNO|CHINO)(?: (${SITE}))?`, (_, sensor, site) =>
    phrase(
      `the ${sensor === 'VISNO' ? 'visibility' : 'cloud height'} sensor`,
      siteWords(site),
      'is not working',
    ),
  ),
  fixed({
    PRESRR: 'pressure rising rapidly',
    PRESFR: 'pressure falling rapidly',
    BINOVC: 'breaks in the overcast',
    'PCPN VRY LGT': 'very light precipitation',
  }),
  SIGHTING,
];
