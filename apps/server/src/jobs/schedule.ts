import PgBoss from 'pg-boss';
import { despiteOutages } from '../db/outage';
import type { Services } from '../services';
import { DAILY_RUN_HOUR, runIfDue } from './daily-run';

/** The hourly job finishes a run that failed, or whose server died or was asleep. */
const CRON_BY_QUEUE = { 'daily-run': `0 ${DAILY_RUN_HOUR} * * *`, 'missed-run': '30 * * * *' };
const POLL_SECONDS = 5;

/** Starts the scheduled jobs, makes up a missed run in the background, and returns the way to stop. */
export async function startSchedule(services: Services): Promise<() => Promise<void>> {
  const { pool, log } = services;
  const boss = new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) } });
  boss.on('error', (err) => log.warn({ err }, 'The job queue could not reach the store'));

  // A job only starts the run, which can outlast any job's time limit. The lock and the log of runs keep it single.
  let running = false;
  const start = (): void => {
    if (running) return;
    running = true;
    services.inBackground('the daily run', () =>
      despiteOutages(services, () => runIfDue(services)).finally(() => (running = false)),
    );
  };

  // Servers that start together would otherwise race to create the same tables.
  await services.exclusively('schedule', async () => {
    await boss.start();
    for (const [queue, cron] of Object.entries(CRON_BY_QUEUE)) {
      await boss.createQueue(queue);
      await boss.schedule(queue, cron, {}, { tz: 'Asia/Bangkok' });
      await boss.work(queue, { pollingIntervalSeconds: POLL_SECONDS }, async () => start());
    }
  });
  start();
  return () => boss.stop();
}
