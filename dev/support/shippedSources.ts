import {readFile} from 'node:fs/promises';

/** Returns the project's dev/, test/ and bench/ files that the bundle of a source map contains. */
export async function listDevelopmentSources(sourceMapPath: string): Promise<string[]> {
  const {sources} = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  return sources.filter((source: string) => /^(\.{0,2}\/)*(dev|test|bench)\//.test(source));
}
