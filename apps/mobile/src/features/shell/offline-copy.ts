/** The phone app is on the phone already. Only the website needs an offline copy of itself. */
export function keepOfflineCopy(): void {}
