import { type NavigationProp, type ParamListBase, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { afterPaint } from '../../components/BelowTheFold';
import type { ProfileTab } from './tabs';

/** The tab is state, since a change of params renders the whole navigator. The address follows once it shows. */
export function useChosenTab(askedTab: ProfileTab | undefined) {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const [tab, openTab] = useState(askedTab);
  const { params } = useRoute();
  useEffect(() => {
    if (askedTab) openTab(askedTab);
  }, [askedTab, params]);
  useEffect(() => {
    if (tab !== askedTab) return afterPaint(() => navigation.setParams({ tab }));
  }, [tab, askedTab, navigation]);
  return [tab, openTab] as const;
}
