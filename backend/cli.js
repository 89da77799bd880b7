#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { backUp } from './backup.js';
import { runCommand, serve } from './serve.js';
import { readSettings, StartError } from './settings.js';

const HELP = `Usage: kidney-disease-management [command]

Commands:
  serve             Serve the API and the web app (the default)
  backup <folder>   Copy the SQLite database and files to a new folder, even while serving.
                    To restore, start with DATA_DIR set to that folder.
  --version         Print the version
  --help            Print this text

Settings, from the environment:
  HOST, PORT              Where to listen (127.0.0.1, 3000)
  DATA_DIR                Database, files and secret key (./data)
  DATABASE_URL            PostgreSQL in place of SQLite
  MODERATORS              Their e-mail addresses or phone numbers, with commas between
  SMTP_URL, MAIL_FROM     Your mail relay, and the sender's address
  SMS_GATEWAY_URL         Your SMS relay. With no relay, sign-in codes are printed.
  DEFAULT_COUNTRY         For phone numbers typed without a country code, such as GB
  PUBLIC_URL              The address that people use
  TRUST_PROXY             true, a number of proxies, or their addresses
  RATE_LIMIT_PER_MINUTE   Requests per signed-in user (1200)
  FILE_ALLOWANCE_MB       Photos and PDFs that one account may hold (2048)`;

async function run([command = 'serve', ...rest]) {
  if ([command, ...rest].some((word) => word === '--help' || word === '-h')) {
    console.log(HELP);
  } else if (command === '--version') {
    console.log(JSON.parse(readFileSync(new URL('../package.json', import.meta.url))).version);
  } else if (command === 'serve' && rest.length === 0) {
    await serve(readSettings(process.env));
  } else if (command === 'backup') {
    if (rest.length !== 1) throw new StartError('Name one new folder: backup <folder>.');
    // A backup sends no codes, so production's need for a relay does not apply.
    await backUp(readSettings({ ...process.env, NODE_ENV: '' }), resolve(rest[0]));
    console.log(`Backed up to ${resolve(rest[0])}`);
  } else {
    throw new StartError(`"${[command, ...rest].join(' ')}" is not a command. Try --help.`);
  }
}

await runCommand(() => run(process.argv.slice(2)));
