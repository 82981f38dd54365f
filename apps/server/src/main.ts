import { program } from 'commander';
import { version } from '../package.json';
import { serve } from './commands/serve.ts';

program
  .name('stepwell')
  .description('The Stepwell clinic server. Settings come from the environment.')
  .version(version);
program.command('serve').description('serve the API and the browser app').action(serve);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`stepwell: ${(error as Error).message}`);
}
