/** A phone's code is all on the phone, and its store brings each new release. */
export async function keepReleaseOffline(_started: Promise<unknown>): Promise<void> {}

export async function takeNewRelease(): Promise<void> {}
