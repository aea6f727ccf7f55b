import { DEFAULT_START_DATE, getCurrentEventZoneDate } from '../sample/sampleDates.mjs';
import { getDatabaseName, replaceDatabaseName } from './stack/postgres.mjs';
import { PrerequisiteError } from './stack/prerequisites.mjs';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/congress_agenda_dev';
const DEFAULT_REDIS_URL = 'redis://localhost:6379/1';

/**
 * Returns the date of Day 1 and the databases of `npm run dev`. `isToday` selects a PostgreSQL
 * database named after the current date, and the next Redis database index, so that both modes
 * can run at once without consuming each other's mail jobs.
 */
export function resolveDevTarget({ isToday }) {
  const databaseUrl = readUrlVariable('DATABASE_URL', DEFAULT_DATABASE_URL);
  const redisUrl = readUrlVariable('REDIS_URL', DEFAULT_REDIS_URL);
  if (!isToday) return { startDate: DEFAULT_START_DATE, databaseUrl, redisUrl };

  const startDate = getCurrentEventZoneDate();
  const databaseName = `${getDatabaseName(databaseUrl)}_${startDate.replaceAll('-', '')}`;
  return {
    startDate,
    databaseUrl: replaceDatabaseName(databaseUrl, databaseName),
    redisUrl: incrementRedisDatabaseIndex(redisUrl),
  };
}

function readUrlVariable(variableName, defaultUrl) {
  const url = process.env[variableName] || defaultUrl;
  if (!URL.canParse(url)) {
    throw new PrerequisiteError(`${variableName} must be a URL such as ${defaultUrl}.`);
  }
  return url;
}

function incrementRedisDatabaseIndex(redisUrl) {
  const url = new URL(redisUrl);
  url.pathname = `/${Number(url.pathname.slice(1)) + 1}`;
  return url.href;
}
