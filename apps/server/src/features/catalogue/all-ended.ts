/** Waits for all the work to end, so that none goes on after a failure, then gives the results or the first error. */
export async function allEnded<Result>(work: Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(work);
  return Promise.all(work);
}
