#!/usr/bin/env node
import { Command } from 'commander';
import { OperatorError } from '../runtime/operator-error.ts';

// Each command loads its own code, so that none waits for a database or a library that it does not use.
const program = new Command('tavola').description('Traditional Italian cooking for home cooks in Japan.');

program
  .command('demo')
  .description('run the app with an embedded database, the bundled recipes and test purchases')
  .action(async () => (await import('./demo.ts')).demo());

program
  .command('serve')
  .description('run the production server on the PostgreSQL database at DATABASE_URL')
  .action(async () => (await import('./serve.ts')).serve());

try {
  await program.parseAsync();
} catch (error) {
  // A failed system call, such as a folder that cannot be written, explains itself too.
  const explained = error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  console.error(explained ? error.message : error);
  process.exit(1);
}
