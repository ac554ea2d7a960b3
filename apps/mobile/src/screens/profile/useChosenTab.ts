import { type NavigationProp, type ParamListBase, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { afterPaint } from '../../components/BelowTheFold';
import type { ProfileTab } from './tabs';

/** The tab is state, since a change of params renders the whole navigator. A browser's address follows once it shows. */
export function useChosenTab(askedTab: ProfileTab | undefined) {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const [tab, openTab] = useState(askedTab);
  const { params } = useRoute();
  // It may come back as a param after the reader has tapped on.
  const sent = useRef<ProfileTab>(undefined);
  useEffect(() => {
    if (askedTab && askedTab !== sent.current) openTab(askedTab);
    sent.current = undefined;
  }, [askedTab, params]);
  useEffect(() => {
    if (Platform.OS !== 'web' || tab === askedTab) return;
    return afterPaint(() => {
      sent.current = tab;
      navigation.setParams({ tab });
    });
  }, [tab, askedTab, navigation]);
  return [tab, openTab] as const;
}
