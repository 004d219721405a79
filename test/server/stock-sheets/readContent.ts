import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {runInTemporaryDirectory} from '../../../server/src/platform/temporaryDirectory';
import {readSheets} from '../../../server/src/stock-sheets/formats/readSheets';
import {selectDefaultTables} from '../../../server/src/stock-sheets/reader/defaultTables';
import {readTables} from '../../../server/src/stock-sheets/reader/readTables';
import {findTables} from '../../../server/src/stock-sheets/reader/tables';

/** Reads a file's content with the proposed mapping. */
export function readEntries(content) {
  return runInTemporaryDirectory(async directory => {
    const path = join(directory, 'sheet');
    await writeFile(path, content);
    return readTables(selectDefaultTables(findTables(await readSheets(path))));
  });
}

/** Returns `style/colour/size=qty` for each quantity and `row N: code` for each fault. */
export async function readSummaries(content) {
  const entries = await readEntries(content);
  return entries.map(({rowNumber, style, colour, size, qty, fault}) =>
    fault ? `row ${rowNumber}: ${fault.code}` : `${style}/${colour}/${size}=${qty}`,
  );
}

export function readCsvLines(...lines) {
  return readSummaries(lines.join('\r\n'));
}
