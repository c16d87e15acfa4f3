import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Response } from 'express';
import { digest } from './digest';
import { answerUnchanged } from './revalidation';

const WORTH_COMPRESSING_BYTES = 1024;
// The two levels above this take seconds, which a request would spend waiting.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** An answer that everyone gets, tagged and compressed once. */
export class PreparedJson {
  private constructor(
    private readonly etag: string,
    private readonly plain: Buffer | string,
    private readonly compressed: { encoding: string; body: Buffer }[],
  ) {}

  static async from(json: string): Promise<PreparedJson> {
    const etag = `W/"${digest(json).slice(0, 32)}"`;
    const plain = Buffer.from(json);
    // Node writes a string together with the headers, and a buffer apart from them.
    return plain.length < WORTH_COMPRESSING_BYTES
      ? new PreparedJson(etag, json, [])
      : new PreparedJson(etag, plain, [
          { encoding: 'br', body: await promisify(brotliCompress)(plain, BROTLI) },
          { encoding: 'gzip', body: await promisify(gzip)(plain, { level: 9 }) },
        ]);
  }

  send(response: Response): void {
    const varies = this.compressed.length > 0;
    if (varies) {
      response.setHeader('Vary', 'Accept-Encoding');
    }
    if (answerUnchanged(response, this.etag, 'public')) {
      return;
    }
    const accepted = varies ? response.req.acceptsEncodings() : [];
    const choice = this.compressed.find(({ encoding }) => accepted.includes(encoding));
    if (choice) {
      response.setHeader('Content-Encoding', choice.encoding);
    }
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.end(choice?.body ?? this.plain);
  }
}
