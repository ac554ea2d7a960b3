import type { EndpointName, InputOf, OutputOf } from '@pesantren/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryFor } from '../services/queryCache';
import { useLoadError } from './useLoadError';

/** Something that a screen loads. While a refresh fails, `data` still holds the last answer. */
export interface Resource<T> {
  data: T | undefined;
  error: unknown;
  /** By the phone's clock, in milliseconds. */
  updatedAt?: number;
  reload: () => Promise<unknown>;
}

/** Reads an endpoint through the cache. Pass `null` as the input to wait. */
export function useResource<Name extends EndpointName>(
  name: Name,
  input: InputOf<Name> | null,
): Resource<OutputOf<Name>> {
  const query = useQuery({
    ...queryFor(name, input ?? ({} as InputOf<Name>)),
    enabled: input !== null,
  });
  const { data, dataUpdatedAt, refetch } = query;
  const error = useLoadError(query);
  return useMemo(
    () => ({
      data: data as OutputOf<Name> | undefined,
      error,
      updatedAt: data ? dataUpdatedAt : undefined,
      reload: refetch,
    }),
    [data, error, dataUpdatedAt, refetch],
  );
}
