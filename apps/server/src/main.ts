import { program } from 'commander';
import { version } from '../package.json';
import { settingsHelp } from './platform/settings.ts';

program
  .name('stepwell')
  .description('The Stepwell clinic server.')
  .version(version)
  .showHelpAfterError('Run "stepwell --help" for the commands and settings.')
  .addHelpText('after', () => `\nSettings, read from the environment:\n${settingsHelp()}`);

// Each command is imported when it runs, so that none loads another's libraries.
program
  .command('serve')
  .description('serve the API and the browser app')
  .action(async () => (await import('./commands/serve.ts')).serve());
program
  .command('migrate')
  .description('bring the database up to date')
  .action(async () => (await import('./commands/migrate.ts')).migrate());
program
  .command('create-admin')
  .description('create an administrator')
  .argument('<email>', 'the address that they sign in with')
  .option('--name <name>', 'the name that colleagues see', 'Administrator')
  .action(async (email: string, options: { name: string }) =>
    (await import('./commands/createAdmin.ts')).createAdmin(email, options),
  );

try {
  await program.parseAsync();
} catch (error) {
  program.error(`stepwell: ${(error as Error).message}`);
}
