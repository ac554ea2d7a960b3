import CircleArrowUpIcon from 'lucide-react-native/icons/circle-arrow-up';
import { LoadFailure } from '../components/Loaded';
import { Placeholder } from '../components/Placeholder';
import { useAction } from '../hooks/useAction';
import type { Resource } from '../hooks/useResource';
import { t } from '../locales/translate';
import { codeOf } from '../services/callError';
import { takeNewRelease } from '../services/release';

/** Why a screen's code did not arrive. Once the server has a newer release, trying again can't help. */
export function CodeFailure({ error, reload }: Pick<Resource<unknown>, 'error' | 'reload'>) {
  const { run, isBusy } = useAction(takeNewRelease);
  if (codeOf(error) !== 'app_outdated') return <LoadFailure error={error} reload={reload} />;
  return (
    <Placeholder
      icon={CircleArrowUpIcon}
      title={t('common.newVersion')}
      action={{ label: t('common.reload'), isBusy, onPress: () => run() }}
    />
  );
}
