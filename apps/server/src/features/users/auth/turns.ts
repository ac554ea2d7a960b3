const lastInLine = new Map<string, Promise<unknown>>();

/**
 * Runs one account's PIN work one call after another. Each then sees what those before it counted, and
 * is refused before it hashes, however many were sent at once.
 */
export async function inTurn<T>(userId: string, run: () => Promise<T>): Promise<T> {
  const turn = (lastInLine.get(userId) ?? Promise.resolve()).then(run, run);
  lastInLine.set(userId, turn);
  try {
    return await turn;
  } finally {
    if (lastInLine.get(userId) === turn) lastInLine.delete(userId);
  }
}
