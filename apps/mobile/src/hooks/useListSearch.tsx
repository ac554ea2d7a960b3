import { useState } from 'react';
import { SearchBox } from '../components/inputs/TextBox';
import type { PlaceholderProps } from '../components/Placeholder';
import { t } from '../locales/translate';
import { useDebounced } from './useDebounced';

/** The box above a list, the settled text to search for, and the list's empty state for either case. */
export function useListSearch(whenEmpty: PlaceholderProps, label = t('common.findStudent')) {
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim()) || undefined;
  const noMatch: PlaceholderProps = {
    icon: whenEmpty.icon,
    tone: 'neutral',
    title: t('common.noMatch'),
    text: t('common.noMatchHint'),
  };
  return {
    search,
    header: <SearchBox label={label} value={typed} onChangeText={setTyped} />,
    empty: search ? noMatch : whenEmpty,
  };
}
