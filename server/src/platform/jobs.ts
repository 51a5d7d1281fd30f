import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Log } from './log';
import type { Services } from './services';

/** Background work. It may run twice, on any server, and its data never names a user. */
export interface Job<Data extends object = object> {
  name: string;
  /** When to run by itself, with empty data. */
  cron?: string;
  /** A run that lasts longer is taken for crashed, and is tried again. Long work does a part and sends itself again. */
  timeoutSeconds: number;
  /** `signal` aborts when the server stops. */
  run(data: Data, services: Services, signal: AbortSignal): Promise<void>;
}

const RETRIES = { retryLimit: 3, retryDelay: 2, retryBackoff: true };
const POLL_SECONDS = 2;
const CRASH_CHECK_SECONDS = 15;
const DRAIN_MS = 10_000;

/** The queue, which lives in the database. Commands send jobs, and servers also work them. */
export class Jobs {
  private readonly boss: PgBoss;
  private readonly queues = new Map<string, Promise<void>>();
  private readonly workerIds = new Map<string, string>();
  private readonly stopping = new AbortController();
  private started: Promise<unknown> | undefined;

  constructor(pool: pg.Pool, role: 'server' | 'command', log: Log) {
    this.boss = new PgBoss({
      db: { executeSql: (text, values) => pool.query(text, values) },
      supervise: role === 'server',
      schedule: role === 'server',
      maintenanceIntervalSeconds: CRASH_CHECK_SECONDS,
      deleteAfterDays: 1,
    });
    this.boss.on('error', (error) => log.warn({ err: error }, 'the job queue failed'));
  }

  /** Call it outside any transaction. While a job with the same data waits, no second one is added. */
  async send<Data extends object>(job: Job<Data>, data: Data, { priority = 0 } = {}) {
    await this.openQueue(job);
    await this.boss.send(job.name, data, { singletonKey: JSON.stringify(data), priority });
    this.wake(job);
  }

  async work(jobs: Job[], services: Services) {
    for (const job of jobs) {
      await this.openQueue(job);
      if (job.cron) await this.boss.schedule(job.name, job.cron);
      const options = { pollingIntervalSeconds: POLL_SECONDS };
      const id = await this.boss.work<object>(job.name, options, async (batch) => {
        for (const { data } of batch) await this.run(job, data, services);
      });
      this.workerIds.set(job.name, id);
    }
  }

  async stop() {
    this.stopping.abort();
    if (this.started) await this.boss.stop({ timeout: DRAIN_MS, close: false });
  }

  private async run(job: Job, data: object | null, services: Services) {
    try {
      await job.run(data ?? {}, services, this.stopping.signal);
    } catch (error) {
      if (!this.stopping.signal.aborted) services.log.error({ err: error, job: job.name }, 'a job failed');
      // The queue stores what is thrown, and the cause may quote users' text.
      throw new Error('See the log');
    } finally {
      this.wake(job);
    }
  }

  /** Has this server look for the job now rather than at its next poll. */
  private wake({ name }: Job) {
    const id = this.workerIds.get(name);
    if (id && !this.stopping.signal.aborted) this.boss.notifyWorker(id);
  }

  private openQueue({ name, timeoutSeconds }: Job) {
    const opened =
      this.queues.get(name) ??
      (this.started ??= this.boss.start()).then(() =>
        this.boss.createQueue(name, { name, policy: 'short', expireInSeconds: timeoutSeconds, ...RETRIES }),
      );
    this.queues.set(name, opened);
    return opened;
  }
}
