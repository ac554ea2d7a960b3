import type { FastifyReply, FastifyRequest } from 'fastify';
import PQueue from 'p-queue';
import { Refusal } from '../errors';

/** A waiting upload lies in memory, so it takes one place in the line for each 2 MB. */
const PLACE_BYTES = 2 * 2 ** 20;
const PLACES = { all: 50, strangers: 30, account: 10 };
const DOWNLOADS_PER_ACCOUNT = 10;

export interface Sender {
  id: string;
  /** Anyone with a phone number can make an account. A stranger's has no role and no student. */
  isStranger: boolean;
}

/** Runs a request's work when its turn comes. */
export type Turn = <T>(work: () => Promise<T>) => Promise<T>;

/** Resolves once the reply has left, or the caller has. */
function ended({ raw: { socket } }: FastifyRequest, reply: FastifyReply): Promise<void> {
  return new Promise((resolve) => {
    if (socket.destroyed) return resolve();
    const end = () => {
      socket.off('close', end);
      resolve();
    };
    // A reply that waits behind another on its connection is not told when that closes.
    socket.once('close', end);
    reply.raw.once('close', end);
  });
}

/**
 * Bounds the memory that files take in this process. Photos, workbooks and PDFs are worked on one at
 * a time, since a single one can take half a gigabyte.
 */
export class FileTraffic {
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly line = new Set<Sender & { places: number }>();
  private readonly downloads = new Set<Sender>();

  /** Call it before the body is read, so that a refused upload is never held. */
  joinLine(sender: Sender, bytes: number, request: FastifyRequest, reply: FastifyReply): Turn {
    const entry = { ...sender, places: Math.max(1, Math.ceil(bytes / PLACE_BYTES)) };
    const placesOf = (counts: (other: Sender) => boolean) =>
      [...this.line, entry].filter(counts).reduce((sum, { places }) => sum + places, 0);
    const own = placesOf(({ id }) => id === sender.id);
    if (own > PLACES.account) throw new Refusal('too_many_files');
    if (placesOf(() => true) > PLACES.all || placesOf(({ isStranger }) => isStranger) > PLACES.strangers)
      throw new Refusal('server_busy');

    this.line.add(entry);
    let hasLeft = false;
    let job: Promise<unknown> | undefined;
    void ended(request, reply).then(async () => {
      hasLeft = true;
      // The queue holds the upload until its turn, even if nobody waits for the answer.
      await Promise.allSettled([job]);
      this.line.delete(entry);
    });

    // Those whom the school knows go first, and everyone's first file before anyone's second.
    const priority = (sender.isStranger ? 0 : PLACES.all) - own;
    return (work) =>
      (job = this.queue.add(() => (hasLeft ? Promise.reject(new Refusal('server_busy')) : work()), {
        priority,
        throwOnTimeout: true,
      }));
  }

  /** A file stays in memory until its reader has taken all of it. */
  startDownload(sender: Sender, request: FastifyRequest, reply: FastifyReply): void {
    if ([...this.downloads].filter(({ id }) => id === sender.id).length >= DOWNLOADS_PER_ACCOUNT)
      throw new Refusal('too_many_files');
    const entry = { ...sender };
    this.downloads.add(entry);
    void ended(request, reply).then(() => this.downloads.delete(entry));
  }
}
