import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {staffInvitationSchema} from '@seamlane/contract/staff';
import {attempt} from 'es-toolkit';
import {insertUser} from './accounts/queries';
import {createDatabase} from './platform/database/database';
import {migrateDatabase} from './platform/database/migrate';
import {createPool} from './platform/database/pool';
import {createLogger} from './platform/logger';
import {parseSettings} from './platform/settings';
import {buildSetPasswordUrl} from './staff/invitationMail';

const USAGE = 'Usage: npm run create:staff -- --email <address> --name <name> [--language en|zh]';

function parseArguments() {
  const {values} = parseArgs({
    options: {
      email: {type: 'string'},
      name: {type: 'string'},
      language: {type: 'string', default: 'en'},
    },
  });
  return staffInvitationSchema.parse(values);
}

function exitWithError(message: string): never {
  process.stderr.write(`${message}\n`);
  process.exit(1);
}

const [, invitation] = attempt(parseArguments);
if (!invitation) {
  exitWithError(USAGE);
}

const settings = parseSettings(process.env);
const logger = createLogger('warn');
await migrateDatabase(settings.DATABASE_URL, join(import.meta.dirname, 'migrations'), logger);

const pool = createPool(settings.DATABASE_URL, 1, logger);
const user = await insertUser(createDatabase(pool), 'staff', invitation, new Date());
await pool.end();
if (!user) {
  exitWithError(`A staff account for ${invitation.email} already exists.`);
}
process.stdout.write(
  `Created ${user.email}. Set its password at ${buildSetPasswordUrl(settings.PUBLIC_URL)}\n`,
);
