import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const SECRET_NAMES = ['TOKEN_SECRET', 'BADGE_SECRET', 'ADMIN_API_KEY', 'CHECK_IN_API_KEY'];

/** Returns a random value for each secret setting of the server. */
export function generateSecrets() {
  return Object.fromEntries(SECRET_NAMES.map((name) => [name, randomBytes(24).toString('hex')]));
}

/** Returns the secrets stored at `filePath`, which is created with new ones if absent. */
export function loadSecrets(filePath) {
  if (!existsSync(filePath)) {
    writeFileSync(filePath, JSON.stringify(generateSecrets(), null, 2), { mode: 0o600 });
  }
  return JSON.parse(readFileSync(filePath, 'utf8'));
}
