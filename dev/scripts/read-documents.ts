import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {mergeReadings} from '../../server/src/ai-fill/mergeReadings';
import {readDocument} from '../../server/src/ai-fill/reader/readDocument';
import {ApiError} from '../../server/src/platform/errors';
import {translateError} from '../../server/src/platform/translator';
import {summarizeFindings} from '../support/summarizeFindings';

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run -s read:documents -- FILE…');
  process.exit(2);
}

const readings = [];
const failures = [];
for (const path of paths) {
  try {
    // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
    const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', path));
    const {reading} = await readDocument({bytes});
    readings.push({
      ...reading,
      findings: reading.findings.map(finding => ({...finding, source: path})),
    });
  } catch (error) {
    failures.push({
      file: path,
      message: error instanceof ApiError ? translateError('en', error) : String(error),
    });
  }
}

const {findings} = mergeReadings(readings);
console.log(JSON.stringify({...summarizeFindings(findings), failures}, null, 2));
process.exitCode = readings.length > 0 ? 0 : 1;
