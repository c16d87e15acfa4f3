import { createThrowawayDatabase, nameOf, type Database } from '../../../dev/backend/database';

declare global {
  var templateDatabase: Database;
}

/** Migrates once. Each test file then works on its own copy. */
export default async function createTemplate() {
  globalThis.templateDatabase = await createThrowawayDatabase();
  process.env.TEMPLATE_DATABASE = nameOf(globalThis.templateDatabase.url);
}
