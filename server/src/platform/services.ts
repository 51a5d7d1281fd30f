import { Photos } from '../photos/service';
import { type Database, openDatabase } from './database';
import { Jobs } from './jobs';
import { Links } from './links';
import { createLog, type Log } from './log';
import { createMailer, type SendMail } from './mail';
import type { Settings } from './settings';

/** What routes, jobs and commands work with. */
export interface Services {
  settings: Settings;
  log: Log;
  db: Database;
  jobs: Jobs;
  links: Links;
  photos: Photos;
  sendMail: SendMail;
  close: () => Promise<void>;
}

export async function openServices(settings: Settings, role: 'server' | 'command'): Promise<Services> {
  const log = createLog(settings);
  const { db, pool, close } = await openDatabase(settings, role, log);
  const jobs = new Jobs(pool, role, log);
  const platform = { settings, log, db, jobs, links: await Links.open(db) };
  const photos = new Photos(platform);
  return {
    ...platform,
    photos,
    sendMail: createMailer(settings, log),
    async close() {
      await Promise.all([jobs.stop(), photos.close()]);
      await close();
    },
  };
}
