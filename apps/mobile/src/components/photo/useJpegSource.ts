import { fromByteArray } from 'base64-js';
import { useMemo } from 'react';

/** Show it with `cachePolicy="none"`, since the image's own cache is not encrypted. */
export const useJpegSource = (bytes: Uint8Array | undefined) =>
  useMemo(() => bytes && { uri: `data:image/jpeg;base64,${fromByteArray(bytes)}` }, [bytes]);
