import type { QueryObserverBaseResult } from '@tanstack/react-query';
import { CallError } from '../services/callError';
import { useConnection } from '../stores/connection';

const unreachable = new CallError('unreachable');

/**
 * A query without data forgets its error at each new try. On a link that carries nothing, where every try
 * lasts until it times out, the screen would mostly show a skeleton instead of the reason.
 */
export function useLoadError({
  data,
  error,
  errorUpdateCount,
}: Pick<QueryObserverBaseResult, 'data' | 'error' | 'errorUpdateCount'>): unknown {
  const hasFailed = data === undefined && errorUpdateCount > 0;
  const isStillCutOff = useConnection(({ isOnline }) => hasFailed && !isOnline);
  return error ?? (isStillCutOff ? unreachable : null);
}
