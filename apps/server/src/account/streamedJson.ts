import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { StreamableFile } from '@nestjs/common';

const CHARACTERS_PER_TURN = 64 * 1024;

function isList(value: unknown): value is Iterable<unknown> {
  return typeof value === 'object' && value !== null && Symbol.iterator in value;
}

function* listPieces(items: Iterable<unknown>): Generator<string> {
  let separator = '';
  yield '[';
  for (const item of items) {
    yield separator + JSON.stringify(item);
    separator = ',';
  }
  yield ']';
}

function* documentPieces(document: object): Generator<string> {
  let separator = '';
  yield '{';
  for (const [name, value] of Object.entries(document)) {
    yield `${separator}${JSON.stringify(name)}:`;
    yield* isList(value) ? listPieces(value) : [JSON.stringify(value ?? null)];
    separator = ',';
  }
  yield '}';
}

async function* inTurns(pieces: Iterable<string>): AsyncGenerator<string> {
  let chunk = '';
  for (const piece of pieces) {
    chunk += piece;
    if (chunk.length < CHARACTERS_PER_TURN) continue;
    yield chunk;
    chunk = '';
    await nextTurn();
  }
  yield chunk;
}

/**
 * Writes a document's lists, which may be generators, a little at a time. In one go, years of logs
 * would hold up every other request.
 */
export function streamedJson(document: object, mimeType: string): StreamableFile {
  const stream = Readable.from(inTurns(documentPieces(document)), { objectMode: false });
  return new StreamableFile(stream, { type: `${mimeType}; charset=utf-8` });
}
