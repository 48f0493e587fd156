/** A Node option that makes a process, threads included, write its peak memory to standard error as it ends. */
export const PRINT_PEAK = `--import=data:text/javascript,process.on('exit',()=>console.error('peak',process.resourceUsage().maxRSS))`;

export const peakMegabytesIn = (stderr) =>
  Math.max(...[...stderr.matchAll(/^peak (\d+)/gm)].map(([, kb]) => (kb * 1024) / 1e6));
