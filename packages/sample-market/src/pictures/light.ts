export type Face = 'front' | 'side' | 'top' | 'underside';

/** A time of day. Each face has the colour of the light that falls on it. */
export interface Light extends Record<Face, string> {
  /** From overhead to the horizon. */
  sky: [string, string, string];
  cloud: string;
  sun: { colour: string; height: number } | null;
  sea: [far: string, near: string];
  pool: [far: string, near: string];
  foliage: string;
  lampsOn: boolean;
}

const NOON: Light = {
  sky: ['#2b86d3', '#74bdee', '#dff3fa'],
  cloud: '#ffffff',
  sun: null,
  sea: ['#1273ad', '#45cfd0'],
  pool: ['#4fd6de', '#0a93bd'],
  ...{ front: '#fffdf8', side: '#b4c3d6', top: '#fffaf0', underside: '#b3b6bf', foliage: '#ffffff' },
  lampsOn: false,
};
const MORNING: Light = {
  sky: ['#5da9d6', '#b4dfe6', '#fdf0d2'],
  cloud: '#fff8ea',
  sun: { colour: '#fff6d8', height: 330 },
  sea: ['#2f8fb0', '#74d8cc'],
  pool: ['#7fe0dc', '#1aa0b8'],
  ...{ front: '#fff6e6', side: '#b9c6cf', top: '#fff3df', underside: '#b8b4b0', foliage: '#fff9e0' },
  lampsOn: false,
};
const GOLDEN_HOUR: Light = {
  sky: ['#4f86b8', '#f0c39c', '#ffd98f'],
  cloud: '#ffe6c4',
  sun: { colour: '#fff1c2', height: 170 },
  sea: ['#33789c', '#62b7b4'],
  pool: ['#8fd6c8', '#14809f'],
  ...{ front: '#ffe3bd', side: '#a9a0b0', top: '#f7d9b8', underside: '#b8987f', foliage: '#f5dfa8' },
  lampsOn: false,
};
const SUNSET: Light = {
  sky: ['#474a94', '#dd7f92', '#ffc27d'],
  cloud: '#ffc0a6',
  sun: { colour: '#ffe2a6', height: 75 },
  sea: ['#6a5c99', '#3d7fa3'],
  pool: ['#62c3cf', '#17689a'],
  ...{ front: '#ecc3bb', side: '#8c7fa6', top: '#cfaeb4', underside: '#c0927c', foliage: '#a596a8' },
  lampsOn: true,
};
const BLUE_HOUR: Light = {
  sky: ['#14245a', '#3a5fa8', '#efb49c'],
  cloud: '#9d9ccd',
  sun: null,
  sea: ['#27407c', '#24628f'],
  pool: ['#3ad0e0', '#0a6aa6'],
  ...{ front: '#adb4d8', side: '#66739f', top: '#949cc2', underside: '#c39a76', foliage: '#6a82ad' },
  lampsOn: true,
};

export const LIGHTS = [NOON, GOLDEN_HOUR, MORNING, SUNSET, NOON, BLUE_HOUR, MORNING] as const;
export const LAMPLIGHT = '#ffd68a';

/** Indoors the light is soft by day, and warm once the lamps are on. */
export function indoors(light: Light): Light {
  return light.lampsOn
    ? { ...light, front: '#f4d9b8', side: '#c9a88c', top: '#fbe3c4', underside: '#c2a58c', foliage: '#e8d6b4' }
    : { ...light, front: '#f6f1ea', side: '#d8d4d2', top: '#fffdf8', underside: '#e4e0dc', foliage: '#ffffff' };
}
