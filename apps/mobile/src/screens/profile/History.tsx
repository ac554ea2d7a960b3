import type { InputOf, Page } from '@pesantren/contract';
import { type PropsWithChildren, useState } from 'react';
import { BelowTheFold } from '../../components/BelowTheFold';
import { Callout } from '../../components/Callout';
import { MorePages } from '../../components/Freshness';
import { ScrollBody } from '../../components/Screen';
import { type ItemOf, type Pages, usePages } from '../../hooks/usePages';
import type { Resource } from '../../hooks/useResource';
import { errorText } from '../../utils/errorText';

type HistoryName =
  'listTimeline' | 'listRecitations' | 'listPermits' | 'listHealthVisits' | 'listActivities' | 'listReports';

/** A list whose first page came with the profile. The rest is asked for only when the reader scrolls on. */
export function useHistory<Name extends HistoryName>(
  name: Name,
  studentId: string,
  first: Page<ItemOf<Name>> | undefined,
): Pages<ItemOf<Name>> & { data: ItemOf<Name>[] } {
  const [wantsMore, setWantsMore] = useState(false);
  const cursor = first?.nextCursor;
  const rest = usePages(name, wantsMore && cursor ? ({ studentId, cursor } as InputOf<Name>) : null);
  const data = [...(first?.items ?? []), ...(rest.data ?? [])];
  if (!cursor || rest.data) return { ...rest, data };
  return {
    ...rest,
    data,
    isLoadingMore: wantsMore && !rest.error,
    loadMore: () => (wantsMore ? void rest.reload() : setWantsMore(true)),
  };
}

interface Props extends PropsWithChildren {
  resource: Resource<unknown>;
  history: Pages<unknown>;
}

/** A tab's body that pages its history as it scrolls. */
export function HistoryBody({ resource, history, children }: Props) {
  return (
    <ScrollBody
      resource={resource}
      onEndReached={history.error || history.isLoadingMore ? undefined : history.loadMore}
    >
      {children}
      {history.error ? <Callout tone="neutral" text={errorText(history.error)} /> : null}
      <BelowTheFold>
        <MorePages pages={history} />
      </BelowTheFold>
    </ScrollBody>
  );
}
