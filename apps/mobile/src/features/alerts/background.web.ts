/** Only a browser vendor's push service can wake a closed tab, so the website collects its alerts when it opens. */
export async function collectInBackground(_wanted: boolean): Promise<void> {}
