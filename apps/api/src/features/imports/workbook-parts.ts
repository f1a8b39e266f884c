// The parts of an xlsx file, each streamed through an XML parser. Of the streaming xlsx readers that run on Node 20,
// ExcelJS's passes over merged cells, and xlstream turns a shown 007 back into 7.
import type { Readable } from 'node:stream';
import { Refusal } from '@salon/contract/errors';
import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';
import { megabytes } from './sheet.ts';

/** A full sheet of three columns is about 150 MB. */
export const MAX_UNPACKED_BYTES = 300_000_000;
const MAX_PARTS = 10_000;
/** A cell holds 32,767 characters. */
const MAX_TOKEN_UNITS = 1_000_000;
const MAX_DEPTH = 32;

export function workbookTooLarge(what: string): Refusal {
  return new Refusal('too_large', `This workbook ${what}. Save it as CSV instead.`);
}

export type Attributes = Record<string, string | undefined>;

/** Elements are named without their prefix. `close` is given the text that the element ended with. */
export interface XmlReader {
  open?(name: string, attributes: Attributes): void;
  close?(name: string, text: string): void;
}

export interface Parts {
  bytesOf(path: string): number;
  /** Nothing for a part that is not there. */
  chunks(path: string): AsyncGenerator<string>;
  /** Pauses after each chunk, with its length. */
  scan(path: string, reader: XmlReader): AsyncGenerator<number>;
  read(path: string, reader: XmlReader): Promise<void>;
  close(): void;
}

const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

export async function openParts(file: string): Promise<Parts> {
  // yauzl stops a part that unpacks to more than its stated size.
  const zip = await yauzl.openPromise(file, { autoClose: false });
  const entries = new Map<string, yauzl.Entry>();
  try {
    if (zip.entryCount > MAX_PARTS)
      throw workbookTooLarge(`has over ${MAX_PARTS.toLocaleString('en')} parts`);
    for await (const entry of zip.eachEntry()) entries.set(entry.fileName, entry);
    if ([...entries.values()].reduce((sum, entry) => sum + entry.uncompressedSize, 0) > MAX_UNPACKED_BYTES)
      throw workbookTooLarge(`unpacks to over ${megabytes(MAX_UNPACKED_BYTES)}`);
  } catch (error) {
    zip.close();
    throw error;
  }

  async function* chunks(path: string): AsyncGenerator<string> {
    const entry = entries.get(path);
    if (!entry) return;
    const stream: Readable = await zip.openReadStreamPromise(entry);
    yield* stream.setEncoding('utf8');
  }

  async function* scan(path: string, reader: XmlReader): AsyncGenerator<number> {
    const parser = new SaxesParser({ position: false });
    let [text, depth, unitsPending] = ['', 0, 0];
    const addText = (more: string): void => {
      text += more;
    };
    parser.on('text', addText);
    parser.on('cdata', addText);
    parser.on('opentag', ({ name, attributes }) => {
      if (++depth > MAX_DEPTH) throw new Error('The XML nests too deeply');
      [text, unitsPending] = ['', 0];
      reader.open?.(localName(name), attributes as Attributes);
    });
    parser.on('closetag', ({ name }) => {
      depth--;
      reader.close?.(localName(name), text);
    });
    for await (const chunk of chunks(path)) {
      unitsPending += chunk.length;
      if (unitsPending > MAX_TOKEN_UNITS) throw workbookTooLarge('has a cell longer than Excel allows');
      parser.write(chunk);
      yield chunk.length;
    }
    if (entries.has(path)) parser.close();
  }

  return {
    bytesOf: (path) => entries.get(path)?.uncompressedSize ?? 0,
    chunks,
    scan,
    async read(path, reader): Promise<void> {
      for await (const _ of scan(path, reader));
    },
    close: () => zip.close(),
  };
}
