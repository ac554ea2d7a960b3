// A phone has nothing to fetch, and must listen from the start for a link that arrives before sign-in.
export { SignedIn as LazySignedIn } from './SignedIn';

export async function prepareSignedIn(): Promise<void> {}
