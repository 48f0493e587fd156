const calm = matchMedia('(prefers-reduced-motion: reduce)');

/** Reanimated's own hook would bring the whole library into the first screen's script. */
export const useReducedMotion = (): boolean => calm.matches;
