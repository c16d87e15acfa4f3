import { Command } from 'commander';
import { catalogCommand } from './commands/catalog.command';
import { moderateCommand } from './commands/moderate.command';

new Command('hanken')
  .addCommand(catalogCommand())
  .addCommand(moderateCommand())
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
