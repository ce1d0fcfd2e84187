import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { inPieces } from '../db/take-turns';

const ITEMS_PER_PIECE = 500;

/** Sends `{ [listName]: list, ...rest }` in pieces, since writing out a long list at once would hold up other requests. */
export function jsonReply<Body extends Record<Name, unknown[]>, Name extends string>(
  reply: FastifyReply,
  body: Body,
  listName: Name,
): Readable {
  const { [listName]: list, ...rest } = body;
  async function* text(): AsyncGenerator<string> {
    // The list comes last, so that the text of an empty one ends in `[]}`.
    yield JSON.stringify({ ...rest, [listName]: [] }).slice(0, -2);
    let separator = '';
    for await (const piece of inPieces(list, ITEMS_PER_PIECE)) {
      yield separator + JSON.stringify(piece).slice(1, -1);
      separator = ',';
    }
    yield ']}';
  }
  reply.type('application/json; charset=utf-8');
  return Readable.from(text(), { objectMode: false });
}
