import { Mls } from '../listings/mls';
import { mlses } from '../listings/schema';
import type { Job } from '../platform/jobs';
import type { Services } from '../platform/services';
import { isAnyDue, queueUnscored } from './queue';
import { scoreQueued } from './scoring';

const RUN_SECONDS = 300;

export async function queueMlses({ db }: Services, mlsId?: string) {
  const all = mlsId === undefined ? await db.select({ id: mlses.id }).from(mlses) : [{ id: mlsId }];
  for (const { id } of all) await queueUnscored(await Mls.open(db, id));
}

/** Follows each load of an MLS's data, and looks through every MLS once a day. */
export const queuePhotosJob: Job<{ mlsId?: string }> = {
  name: 'queue-photos',
  cron: '41 7 * * *',
  timeoutSeconds: 1800,
  async run({ mlsId }, services) {
    if (services.settings.PHOTO_SCORING === 'off') return;
    await queueMlses(services, mlsId);
    await services.jobs.send(scorePhotosJob, {});
  },
};

/** Its schedule picks up retries, and whatever a crash left. */
export const scorePhotosJob: Job = {
  name: 'score-photos',
  cron: '*/5 * * * *',
  timeoutSeconds: 6 * RUN_SECONDS,
  async run(_data, services, stopping) {
    if (!services.photos.grader.available) return;
    await scoreQueued(services, AbortSignal.any([stopping, AbortSignal.timeout(RUN_SECONDS * 1000)]));
    if (!stopping.aborted && (await isAnyDue(services.db))) await services.jobs.send(scorePhotosJob, {});
  },
};
