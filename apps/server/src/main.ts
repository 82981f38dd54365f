import { program } from 'commander';
import { version } from '../package.json';
import { createAdmin } from './commands/createAdmin.ts';
import { migrate } from './commands/migrate.ts';
import { serve } from './commands/serve.ts';
import { settingsHelp } from './platform/settings.ts';

program
  .name('stepwell')
  .description('The Stepwell clinic server.')
  .version(version)
  .showHelpAfterError('Run "stepwell --help" for the commands and settings.')
  .addHelpText('after', () => `\nSettings, read from the environment:\n${settingsHelp()}`);

program.command('serve').description('serve the API and the browser app').action(serve);
program.command('migrate').description('bring the database up to date').action(migrate);
program
  .command('create-admin')
  .description('create an administrator')
  .argument('<email>', 'the address that they sign in with')
  .option('--name <name>', 'the name that colleagues see', 'Administrator')
  .action(createAdmin);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`stepwell: ${(error as Error).message}`);
}
