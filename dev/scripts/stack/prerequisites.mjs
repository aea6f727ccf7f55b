import { existsSync } from 'node:fs';
import path from 'node:path';

/** A missing program or service. The message is one line that names the remedy. */
export class PrerequisiteError extends Error {
  name = 'PrerequisiteError';
}

/** Returns the path of the first of `names` on PATH, or throws a PrerequisiteError with `remedy`. */
export function findExecutable(names, remedy) {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath = names
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new PrerequisiteError(`${names[0]} is not on PATH: ${remedy}.`);
  }
  return executablePath;
}
