import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  GIRTH_MEASURE,
  measureFigure,
  MINUTE_MS,
  minutesCovered,
  momentIn,
  nightsSlept,
  readingReplacesLog,
  sleepEndingOn,
  sleepOfDay,
  stepsOfDay,
  toInstant,
  typedMeasure,
  WATER_MEASURE,
} from '../index.ts';

const SEEDED = { seed: 7 };
const at = time => `2027-01-${time}:00.000Z`;
const span = (start, end) => ({ start: at(start), end: at(end) });

describe('amounts', () => {
  it.each([
    [WATER_MEASURE.metric, '1,500', 1500],
    [WATER_MEASURE.imperial, '8', 236.588],
    [GIRTH_MEASURE.metric, ' 92,5 ', 92.5],
    [GIRTH_MEASURE.imperial, '36.25', 92.075],
  ])('reads them as people type them (%#)', (measure, typed, stored) => {
    expect(typedMeasure(measure).parse(typed)).toBe(stored);
  });

  it('names the limits in the member’s units', () => {
    const messageFor = typed =>
      typedMeasure(WATER_MEASURE.imperial).safeParse(typed).error?.issues[0].message;
    const refusal = 'Enter an amount from 1.7 to 169 fl oz.';
    expect(['1.6', '1.7', '169', '170'].map(messageFor)).toEqual([
      refusal,
      undefined,
      undefined,
      refusal,
    ]);
  });

  it('shows imperial amounts as they were typed', () => {
    const measures = fc.constantFrom(WATER_MEASURE.imperial, GIRTH_MEASURE.imperial);
    fc.assert(
      fc.property(measures, fc.integer({ min: 400, max: 11_800 }), (measure, hundredths) => {
        const typed = String(hundredths / 100);
        expect(measureFigure(typedMeasure(measure).parse(typed), measure)).toBe(typed);
      }),
      SEEDED,
    );
  });

  it('keeps a metric amount that is saved unchanged in imperial', () => {
    const { imperial } = WATER_MEASURE;
    fc.assert(
      fc.property(fc.integer({ min: 50, max: 5000 }), ml => {
        expect(typedMeasure(imperial, ml).parse(measureFigure(ml, imperial))).toBe(ml);
      }),
      SEEDED,
    );
  });
});

describe('sleep', () => {
  it.each([
    ['over midnight', '2027-01-07', '23:00', 450],
    ['after midnight', '2027-01-07', '00:30', 360],
    ['as the clocks go forward', '2027-03-28', '23:00', 390],
    ['as the clocks go back', '2027-10-31', '23:00', 510],
  ])('measures a night %s', (_, date, start, minutes) => {
    expect(minutesCovered([sleepEndingOn(date, { start, end: '06:30' }, 'Europe/Berlin')])).toBe(
      minutes,
    );
  });

  it('counts each minute once, however the spans overlap', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(200), fc.nat(60))), pairs => {
        const spans = pairs.map(([from, length]) => ({
          start: toInstant(from * MINUTE_MS),
          end: toInstant((from + length) * MINUTE_MS),
        }));
        const minutes = pairs.flatMap(([from, length]) =>
          Array.from({ length }, (_, index) => from + index),
        );
        expect(minutesCovered(spans)).toBe(new Set(minutes).size);
      }),
      SEEDED,
    );
  });

  const nightsOf = (...asleep) =>
    nightsSlept(asleep, '2027-01-05', momentIn(at('07T20:00'), 'UTC'));

  it('makes one night of what a watch and another app both recorded', () => {
    expect(nightsOf(span('06T23:20', '07T06:10'), span('06T23:00', '07T06:30'))).toEqual([
      {
        id: 'sleep:2027-01-07',
        ...span('06T23:00', '07T06:30'),
        minutes: 450,
        source: 'health_store',
      },
    ]);
  });

  it('leaves out time awake in the night, and a nap', () => {
    expect(
      nightsOf(
        span('06T23:00', '07T02:00'),
        span('07T02:40', '07T06:30'),
        span('07T14:00', '07T15:00'),
      ),
    ).toMatchObject([{ minutes: 410 }]);
  });

  it('skips readings that are too old, too long or in the future', () => {
    expect(
      nightsOf(
        span('04T00:00', '04T06:00'),
        span('05T12:00', '06T06:00'),
        span('07T19:00', '07T23:00'),
      ),
    ).toEqual([]);
  });

  it('adds a nap to the night, but not the same night twice', () => {
    const night = { ...span('06T23:00', '07T06:30'), minutes: 450, source: 'manual' };
    const nap = { ...span('07T14:00', '07T14:30'), minutes: 30, source: 'manual' };
    expect(sleepOfDay([night, night, nap, { ...night, source: 'health_store' }])).toBe(480);
  });
});

describe('steps', () => {
  it('counts one source a day', () => {
    const [walk, reading] = [
      { source: 'manual', steps: 3000 },
      { source: 'health_store', steps: 4300 },
    ];
    expect([[], [walk, reading], [walk, walk, reading]].map(stepsOfDay)).toEqual([0, 4300, 6000]);
  });

  it.each([
    ['fills an empty day', { read: 4300, logged: 0 }, true],
    ['follows the store downwards', { read: 4000, readBefore: 4300, logged: 4300 }, true],
    ['leaves a higher count', { read: 4400, readBefore: 4300, logged: 9000 }, false],
    ['leaves a correction', { read: 4300, readBefore: 4300, logged: 2000 }, false],
    ['leaves a deletion', { read: 4300, readBefore: 4300, logged: 0 }, false],
    ['of zero changes nothing', { read: 0, readBefore: 4300, logged: 4300 }, false],
  ])('a reading %s', (_, figures, replaces) => {
    expect(readingReplacesLog(figures)).toBe(replaces);
  });
});
