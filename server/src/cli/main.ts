#!/usr/bin/env node
import { Command } from 'commander';
import { addUserCommands } from '../accounts/commands';
import { addAddressCommands } from '../addresses/commands';
import { addBackupCommands } from '../backups/commands';
import { addDemoCommand } from '../demo/commands';
import { addBacktestCommand } from '../estimates/commands';
import { addMlsCommands } from '../feeds/commands';
import { addPhotoCommands } from '../photos/commands';
import { AppError, withoutParameters } from '../platform/errors';
import { addNoticeCommands } from '../reports/commands';
import { addPriceCommand } from '../pricing/commands';
import { addServeCommand } from './serve';

const program = new Command('mls-assistant')
  .description('The MLS Assistant server, and the commands that run it. Settings come from the environment.')
  .showHelpAfterError('Add --help to see how to use this command.');

addServeCommand(program);
addDemoCommand(program);
addUserCommands(program);
addMlsCommands(program);
addBacktestCommand(program);
addBackupCommands(program);
addPhotoCommands(program);
addNoticeCommands(program);
addPriceCommand(program);
addAddressCommands(program);

// A reader such as `head` may close the pipe early.
process.stdout.on('error', () => process.exit());

try {
  await program.parseAsync();
} catch (error) {
  const failure = withoutParameters(error);
  // A system error, such as a missing file, names its own cause; anything else is a bug, and gets its stack.
  console.error(failure instanceof AppError || 'syscall' in failure ? failure.message : failure.stack);
  process.exitCode = 1;
}
