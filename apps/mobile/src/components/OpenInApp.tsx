/** Only the web version offers it. */
export const OpenInApp = () => null;
