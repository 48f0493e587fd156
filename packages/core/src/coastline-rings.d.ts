// The module itself is written by scripts/build-coastline.js.
// Rings are separated by semicolons. Each lists steps of latitude and longitude, from 0, 0.
export const UNITS_PER_DEGREE: number;
export const THAILAND: string;
export const NEIGHBOURS: string;
