import { e_tilt, EclipticGeoMoon, MakeTime, SetDeltaTFunction, SunPosition, type AstroTime } from 'astronomy-engine';

import { remembered } from '@/utils/remembered';

import { DAY, J2000 } from './days';

// How many seconds the earth's turning lags behind uniform time. From 2030 these are forecasts. The library's own
// forecast is older, and by 2100 would move every end time by two minutes.
const LAG_YEARS = [1900, 1920, 1940, 1960, 1970, 1980, 1990, 2000, 2010, 2020, 2030, 2040, 2060, 2080, 2100];
const LAG_SECONDS = [-2, 21.6, 24.4, 33.1, 40.2, 50.5, 56.9, 63.8, 66.1, 69.4, 69.3, 71.8, 77.6, 84.7, 93.2];

SetDeltaTFunction((days) => {
  const year = 2000 + days / 365.25;
  let n = 0;
  while (n < LAG_YEARS.length - 2 && LAG_YEARS[n + 1]! < year) n++;
  const share = (year - LAG_YEARS[n]!) / (LAG_YEARS[n + 1]! - LAG_YEARS[n]!);
  return LAG_SECONDS[n]! + share * (LAG_SECONDS[n + 1]! - LAG_SECONDS[n]!);
});

/** The mean Lahiri ayanamsa in degrees, so many centuries from J2000. */
export const ayanamsa = (centuries: number) => 23.8570923 + (1.3968879 + 0.0003071 * centuries) * centuries;

/** An angle at J2000, and its average degrees a day. The true angle stays within 10° of this. */
export interface MeanMotion {
  start: number;
  pace: number;
}

const MEAN_SUN: MeanMotion = { start: 256.6, pace: 0.985609 };
export const MEAN_MOON: MeanMotion = { start: 194.5, pace: 13.176358 };
export const MEAN_ELONGATION = { start: MEAN_MOON.start - MEAN_SUN.start, pace: MEAN_MOON.pace - MEAN_SUN.pace };

interface Body extends MeanMotion {
  apparentLongitude(time: AstroTime): number;
  daysPerSample: number;
}

const SAMPLES_KEPT = 2048;

/** A position costs far more than all else in the almanac, so they are sampled, and joined by a curve through the nearest six. */
function siderealLongitude({ apparentLongitude, start, pace, daysPerSample }: Body) {
  const sample = remembered((n: number) => {
    const time = MakeTime(n * daysPerSample);
    const angle = apparentLongitude(time) - e_tilt(time).dpsi / 3600 - ayanamsa(time.tt / 36525);
    return angle + 360 * Math.round((start + pace * time.ut - angle) / 360);
  }, SAMPLES_KEPT);
  const step = daysPerSample * DAY;
  return (instant: number) => {
    const position = (instant - J2000) / step;
    const n = Math.floor(position);
    const x = position - n;
    const inner = x * (x - 1);
    const middle = (x + 1) * (x - 2);
    const outer = (x + 2) * (x - 3);
    return (
      (middle * outer * (x * sample(n + 1) - (x - 1) * sample(n))) / 12 +
      (inner * outer * ((x - 2) * sample(n - 1) - (x + 1) * sample(n + 2))) / 24 +
      (inner * middle * ((x + 2) * sample(n + 3) - (x - 3) * sample(n - 2))) / 120
    );
  };
}

/** How far the moon moves while its light reaches us, in degrees. */
const MOON_LIGHT_TIME = 0.0002;

// Lahiri longitudes in degrees. They count on past 360, so they only ever grow.
export const sun = siderealLongitude({
  apparentLongitude: (time) => SunPosition(time).elon,
  ...MEAN_SUN,
  daysPerSample: 5,
});
export const moon = siderealLongitude({
  apparentLongitude: (time) => EclipticGeoMoon(time).lon - MOON_LIGHT_TIME,
  ...MEAN_MOON,
  daysPerSample: 1.25,
});
