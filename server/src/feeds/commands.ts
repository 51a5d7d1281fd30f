import { once } from 'node:events';
import type { Listing } from '@mls/core/contracts';
import type { Command } from 'commander';
import { gt } from 'drizzle-orm';
import { withServices } from '../cli/support';
import { STORED_LISTING } from '../listings/columns';
import { Mls } from '../listings/mls';
import { listings } from '../listings/schema';
import { addImportCommand } from './files/commands';

const PAGE = 1000;

async function printListings(mls: Mls) {
  for (let after: string | undefined = ''; after !== undefined;) {
    const page: Listing[] = await mls
      .select(STORED_LISTING, gt(listings.listingKey, after))
      .orderBy(listings.listingKey)
      .limit(PAGE);
    const lines = page.map((listing) => `${JSON.stringify(listing)}\n`).join('');
    if (!process.stdout.write(lines)) await once(process.stdout, 'drain');
    after = page.at(-1)?.listingKey;
  }
}

export function addMlsCommands(program: Command) {
  const mls = program.command('mls').description('add MLSs and load their data');
  addImportCommand(mls);

  mls
    .command('listings')
    .description('print what is stored, one listing a line, as JSON')
    .argument('<mlsId>')
    .action((mlsId: string) => withServices(async ({ db }) => printListings(await Mls.open(db, mlsId))));
}
