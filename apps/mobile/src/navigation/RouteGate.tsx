import LockIcon from 'lucide-react-native/icons/lock';
import UnlinkIcon from 'lucide-react-native/icons/unlink';
import { type ComponentType, memo } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Placeholder } from '../components/Placeholder';
import { Screen } from '../components/Screen';
import { useMe } from '../hooks/useMe';
import { t } from '../locales/translate';
import { usePreferences } from '../stores/preferences';
import { type AppRoute, hasKnownChoices, mayOpen } from './route';

/** Shows a route's screen to those who may open it. Without `memo`, each navigation would render Home again. */
export const RouteGate = memo(function RouteGate({ route, params }: { route: AppRoute; params?: object }) {
  const me = useMe();
  const language = usePreferences((preferences) => preferences.language);
  const RouteScreen = route.screen as ComponentType;
  if (!hasKnownChoices(route, params))
    return (
      <Screen title={me.school.name}>
        <Placeholder icon={UnlinkIcon} tone="neutral" title={t('common.unknownLink')} />
      </Screen>
    );
  return (
    // Words and times are read outside React's state, so a change to either draws the screen afresh.
    <ErrorBoundary key={language + me.school.timeZone}>
      {mayOpen(route, me) ? (
        <RouteScreen {...params} />
      ) : (
        <Screen title={me.school.name}>
          <Placeholder
            icon={LockIcon}
            tone="neutral"
            title={t('common.notAvailable')}
            text={t('common.notAvailableHint')}
          />
        </Screen>
      )}
    </ErrorBoundary>
  );
});
