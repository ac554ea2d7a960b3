import type { InputOf } from '@pesantren/contract';
import SearchIcon from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebounced } from '../../hooks/useDebounced';
import { type ItemOf, usePages } from '../../hooks/usePages';
import { Rows } from '../Card';
import { MorePages } from '../Freshness';
import { Stack } from '../Layout';
import { Loaded } from '../Loaded';
import { Placeholder } from '../Placeholder';
import { SearchBox } from './TextBox';

type SearchName = 'searchDirectory' | 'listUsers';

interface Props<Name extends SearchName> {
  list: Name;
  label: string;
  nothingFound: string;
  /** Returns a Row with its key. */
  renderItem: (item: ItemOf<Name>) => ReactNode;
}

/** A search box over its first few results, for choosing one in a sheet. */
export function Finder<Name extends SearchName>({ list, label, nothingFound, renderItem }: Props<Name>) {
  const [typed, setTyped] = useState('');
  const found = usePages(list, { search: useDebounced(typed.trim()), limit: 8 } as InputOf<Name>);
  return (
    <Stack style={styles.search}>
      <SearchBox label={label} value={typed} onChangeText={setTyped} autoFocus />
      <Loaded resource={found}>
        {(items) =>
          items.length ? (
            <Rows>{items.map(renderItem)}</Rows>
          ) : (
            <Placeholder icon={SearchIcon} tone="neutral" title={nothingFound} />
          )
        }
      </Loaded>
      <MorePages pages={found} />
    </Stack>
  );
}

// The sheet keeps its height while the results come and go.
const styles = StyleSheet.create({ search: { minHeight: 600 } });
