import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

/** Returns the text of the file at `path`, relative to dev/sample/. */
export function readSampleText(path) {
  return readFileSync(new URL(path, import.meta.url), 'utf8');
}

/** Returns the parsed YAML file at `path`, relative to dev/sample/. */
export function readSampleYaml(path) {
  return parse(readSampleText(path));
}
