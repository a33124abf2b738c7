import fs from 'node:fs';

/** A module in Metro's output ends with its id and then those of its dependencies. */
const MODULE = /^__d\([^]*?\},(\d+),(\[[^\]]*\]|\{"0":.*\})\);$/gm;

export function modulesIn(file) {
  return [...fs.readFileSync(file, 'utf8').matchAll(MODULE)].map(([code, id, dependencies]) => ({
    code,
    id: Number(id),
    dependencies: Object.values(JSON.parse(dependencies)),
  }));
}
