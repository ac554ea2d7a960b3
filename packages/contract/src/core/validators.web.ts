let libraries: typeof import('./ruleLibraries') | undefined;

export function validators() {
  if (!libraries) throw new Error('Await loadValidators() before checking a value.');
  return libraries;
}

/** They would be a quarter of the start-up script, and nothing is checked until something has been typed. */
export async function loadValidators(): Promise<void> {
  libraries = await import('./ruleLibraries');
}
