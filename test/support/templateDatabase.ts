import {randomBytes} from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  prepareMigratedDatabase,
} from '../../dev/support/databases';

function generateDatabaseName() {
  return `seamlane_test_${randomBytes(6).toString('hex')}`;
}

/** Global setup: migrates one template database for the run, and returns the teardown. */
export default async function createTemplateDatabase() {
  const name = generateDatabaseName();
  await prepareMigratedDatabase(name);
  process.env.TEST_TEMPLATE_DATABASE = name;
  return () => dropDatabase(name);
}

export async function createTestDatabase(templateName = process.env.TEST_TEMPLATE_DATABASE) {
  const name = generateDatabaseName();
  await createDatabaseIfMissing(name, templateName);
  return {name, url: getDatabaseUrl(name), drop: () => dropDatabase(name)};
}
