/** An invented forecast discussion about the sample weather, wrapped and marked up as a real one is. */
import { extent, greatest, range } from 'd3-array';
import { compassWords } from '../../../core/aviation/phrases';
import { compassPoint } from '../../../core/geo';
import { formatInstant, HOUR_MS, MINUTE_MS, startOfHour } from '../../../core/time';
import { airportsById, airportsNear, type SampleAirport } from '../../world/airports';
import type { World } from '../../world/weather';
import { zoneOf } from '../../world/zones';
import { reply, type Answer } from '../reply';
import { utcText } from './wire';
import { FALLS } from './wording';

const wrap = (text: string, indent = '') =>
  text.replace(/(.{1,64})(?: |$)/g, `$1\n${indent}`).trimEnd();

function dayAhead(world: World, airport: SampleAirport, days: number) {
  const hours = range(days * 24, (days + 1) * 24).map((ahead) => {
    const time = startOfHour(world.now) + ahead * HOUR_MS;
    return { ...world.weatherAt(airport, time), time };
  });
  const [low = 0, high = 0] = extent(hours, ({ temp }) => Math.round(temp));
  const { pop, kind, time } = greatest(hours, (hour) => hour.pop)!;
  const { gust, windFrom } = greatest(hours, (hour) => hour.gust)!;
  const peak = formatInstant(time, zoneOf(airport), 'h A dddd');
  return {
    low,
    high,
    pop,
    temps: `Temperatures should run from about ${low} at the coolest to ${high} at the warmest.`,
    winds: `Winds favor the ${compassWords(compassPoint(windFrom))}, with gusts as high as ${Math.round(gust)} mph.`,
    falls:
      pop < 20
        ? 'Nothing in the guidance argues for more than a stray cloud, so the forecast stays dry.'
        : `The chance of ${FALLS[kind].words.toLowerCase()} tops out at ${pop} percent near ${peak}.`,
  };
}

function tableRow(world: World, airport: SampleAirport): string {
  const days = [0, 1].map((days) => dayAhead(world, airport, days));
  const cells = (values: number[]) => values.map((value) => String(value).padStart(4)).join('');
  const temps = cells(days.flatMap(({ high, low }) => [high, low]));
  return `${airport.town.name.slice(0, 14).padEnd(15)}${temps} /${cells(days.map(({ pop }) => pop))}`;
}

async function discussionText(
  world: World,
  airport: SampleAirport,
  issued: number,
): Promise<string> {
  const { id, town } = airport;
  const [first, second] = [dayAhead(world, airport, 0), dayAhead(world, airport, 1)];
  const setup =
    first.pop < 20
      ? 'A ridge aloft has settled over the region, and the sinking air beneath it leaves little room for surprises.'
      : 'A trough is working in from the west, and the air ahead of it grows more moist by the hour. The models agree on the outline and differ by a few hours on the timing.';
  const sections = [
    `.KEY MESSAGES...\n\n${[first.falls, first.winds].map((text) => wrap(`- ${text}`, '  ')).join('\n\n')}`,
    `.SHORT TERM /NEXT 24 HOURS/...\n${wrap(`${setup} ${first.falls}`)}\n\n${wrap(`${first.temps} ${first.winds}`)}`,
    `.LONG TERM /THE DAY AFTER/...\n${wrap(`${second.falls} ${second.temps} Beyond that the ensembles drift apart, and the forecast leans on their average.`)}`,
    `.PRELIMINARY POINT TEMPS/POPS...\n${(await airportsNear(airport, 4)).map((near) => tableRow(world, near)).join('\n')}`,
    `.${id.slice(1)} WATCHES/WARNINGS/ADVISORIES...\n${town.stateCode}...None.`,
  ];
  return [
    `\n000\nFXUS63 ${id} ${formatInstant(issued, 'UTC', 'DDHHmm')}\nAFD${id.slice(1)}\n`,
    'Area Forecast Discussion',
    `National Weather Service ${town.name} ${town.stateCode}`,
    `${formatInstant(issued, zoneOf(airport), 'hmm A z ddd MMM D YYYY')}\n`,
    ...sections.map((section) => `${section}\n\n&&\n`),
    '$$\n\nDISCUSSION...Sample weather\n',
  ].join('\n');
}

export const answerDiscussion: Answer = async ({ url }, world) => {
  const office = url.pathname.split('/').at(-2);
  const airport = [...(await airportsById()).values()].find(({ id }) => id.slice(1) === office);
  if (!airport) return reply({ title: 'Not Found', status: 404 }, 404);
  const issued = startOfHour(world.now) - 35 * MINUTE_MS;
  return reply({
    issuingOffice: airport.id,
    issuanceTime: utcText(issued),
    productCode: 'AFD',
    productText: await discussionText(world, airport, issued),
  });
};
