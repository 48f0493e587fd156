/** Only the website has keys to handle. */
export function useKeys(): void {}
