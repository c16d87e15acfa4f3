import { Command } from 'commander';
import type { ReportedPhoto } from '../moderation/moderation.service';
import { onDatabase } from './on-database';

const ACCOUNT = ['<account>', "its address, its id or one of its photos' keys"] as const;

export function moderateCommand(): Command {
  const moderate = new Command('moderate').description('review reported community photos');

  moderate
    .command('list')
    .description('list the photos that wait for review')
    .option('--json', 'print JSON')
    .action(async ({ json }: { json?: boolean }) => {
      const photos = await onDatabase(({ moderation }) => moderation.listReported());
      const text = [...photos.map(describe), `Waiting for review: ${photos.length}.`].join('\n\n');
      console.log(json ? JSON.stringify(photos, null, 2) : text);
    });

  moderate
    .command('restore <key>')
    .description('show a photo again, and dismiss its reports')
    .action(async (key: string) => {
      await onDatabase(({ moderation }) => moderation.restore(key));
      console.log(`Restored ${key}.`);
    });

  moderate
    .command('remove <key>')
    .description('delete a photo for good')
    .action(async (key: string) => {
      await onDatabase(({ moderation }) => moderation.remove(key));
      console.log(`Removed ${key}.`);
    });

  moderate
    .command('ban')
    .argument(...ACCOUNT)
    .description("delete an account's photos for good, and stop it sharing and reporting")
    .action(async (account: string) => {
      const removed = await onDatabase(({ moderation }) => moderation.ban(account));
      console.log(`Banned. Photos removed: ${removed}.`);
    });

  moderate
    .command('unban')
    .argument(...ACCOUNT)
    .description('let an account share and report again')
    .action(async (account: string) => {
      await onDatabase(({ moderation }) => moderation.unban(account));
      console.log('The ban is lifted.');
    });

  return moderate;
}

function describe(photo: ReportedPhoto): string {
  return [
    `${photo.key} (${photo.hidden ? 'hidden' : 'shown'})`,
    `  taken    ${photo.takenOn} at ${photo.parkId}`,
    `  reports  ${photo.reports}, ${photo.accounts} signed in: ${photo.reasons.join(', ')}`,
    `  account  ${photo.accountId}`,
    `  file     ${photo.path}`,
  ].join('\n');
}
