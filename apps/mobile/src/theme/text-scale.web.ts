const USUAL_SIZE = 16;
const root = document.documentElement;
const scale = Math.max(1, parseFloat(getComputedStyle(root).fontSize) / USUAL_SIZE);

// The browser's font size enlarges text and leaves spacing alone, as on a phone. Tailwind's spacing is in rem.
root.style.fontSize = `${USUAL_SIZE}px`;

export const textScale = (): number => scale;
export const scaleToApply = textScale;
