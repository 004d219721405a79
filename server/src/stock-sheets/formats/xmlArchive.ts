import {sumBy} from 'es-toolkit';
import StreamZip from 'node-stream-zip';
import {SaxesParser} from 'saxes';
import {enforceLimit} from './sheet';

export type Attributes = Record<string, string | undefined>;

/** Element names have no namespace prefix. `path` lists the open elements, outermost first. */
interface XmlHandlers {
  onOpen?: (name: string, attributes: Attributes, path: string[]) => void;
  onText?: (text: string, path: string[]) => void;
  onClose?: (name: string) => void;
}

export interface XmlArchive {
  /** Streams an entry through `handlers`. A missing entry yields no events. */
  parseEntry(entryName: string, handlers: XmlHandlers): Promise<void>;
}

const MAX_XML_DEPTH = 64;

function createParser({onOpen, onText, onClose}: XmlHandlers) {
  const parser = new SaxesParser<{xmlns: false}>();
  const path: string[] = [];
  parser.on('opentag', tag => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    if (path.push(name) > MAX_XML_DEPTH) {
      throw new Error(`XML depth exceeds ${MAX_XML_DEPTH}`);
    }
    onOpen?.(name, tag.attributes, path);
  });
  parser.on('text', text => onText?.(text, path));
  parser.on('cdata', text => onText?.(text, path));
  parser.on('closetag', () => {
    const name = path.pop() ?? '';
    onClose?.(name);
  });
  return parser;
}

/** Runs `operation` on the ZIP archive at `path`, within the limit on uncompressed bytes. */
export async function readXmlArchive<Result>(
  path: string,
  operation: (archive: XmlArchive) => Promise<Result>,
): Promise<Result> {
  const zip = new StreamZip.async({file: path});
  const entries = Object.values(await zip.entries());
  let inflatedByteCount = 0;

  async function parseEntry(entryName: string, handlers: XmlHandlers) {
    const entry = entries.find(({name}) => name.toLowerCase() === entryName.toLowerCase());
    if (!entry) {
      return;
    }
    const parser = createParser(handlers);
    const decoder = new TextDecoder();
    for await (const chunk of await zip.stream(entry)) {
      // An entry's declared size can be false.
      inflatedByteCount += chunk.length;
      enforceLimit('uncompressedBytes', inflatedByteCount);
      parser.write(decoder.decode(chunk as Buffer, {stream: true}));
    }
    parser.close();
  }

  try {
    enforceLimit(
      'uncompressedBytes',
      sumBy(entries, entry => entry.size),
    );
    return await operation({parseEntry});
  } finally {
    await zip.close();
  }
}
