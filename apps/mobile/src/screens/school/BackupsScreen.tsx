import type { BackupStatus } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import DatabaseBackupIcon from 'lucide-react-native/icons/database-backup';
import { Callout } from '../../components/Callout';
import { Card, Rows } from '../../components/Card';
import { Fact, Row } from '../../components/Row';
import { LoadedScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import type { Tone } from '../../theme';
import { joinWithDots, numberText } from '../../utils/recordText';
import { inlineMomentText, momentText } from '../../utils/timeText';

const stateTones: Record<BackupStatus['state'], Tone> = {
  good: 'good',
  first: 'neutral',
  off: 'waiting',
  overdue: 'bad',
  failed: 'bad',
};

const adviceFor = ({ state, failure }: BackupStatus) =>
  t(`school.backups.advice.${state === 'failed' ? (failure?.cause ?? 'other') : state}`);

const sizeText = (bytes: number) => `${numberText(Math.ceil(bytes / 1024))}\u00a0kB`;

/** On Home while the backup is overdue or failing. */
export function BackupAlertCard() {
  const navigation = useNavigation();
  const status = useResource('getBackupStatus', {}).data;
  if (!status || stateTones[status.state] !== 'bad') return null;
  const { state, lastGood } = status;
  const when = lastGood ? inlineMomentText(lastGood.at) : t('school.backups.none').toLowerCase();
  return (
    <Rows>
      <Row
        icon={DatabaseBackupIcon}
        tone="bad"
        title={t(`school.backups.state.${state}`)}
        caption={t('school.backups.lastGoodAt', { when })}
        onPress={() => navigation.navigate('Backups')}
      />
    </Rows>
  );
}

function BackupFacts({ lastGood, failure }: BackupStatus) {
  return (
    <Card>
      <Fact
        label={t('school.backups.lastGood')}
        value={lastGood ? momentText(lastGood.at) : t('school.backups.none')}
      />
      {lastGood && (
        <Fact
          label={t('school.backups.file')}
          value={joinWithDots(lastGood.fileName, sizeText(lastGood.sizeBytes))}
        />
      )}
      {failure && <Fact label={t('school.backups.lastTry')} value={momentText(failure.at)} />}
    </Card>
  );
}

export function BackupsScreen() {
  return (
    <LoadedScreen title={t('school.backups.title')} resource={useResource('getBackupStatus', {})}>
      {(status) => (
        <>
          <Callout
            tone={stateTones[status.state]}
            title={t(`school.backups.state.${status.state}`)}
            text={adviceFor(status)}
          />
          <BackupFacts {...status} />
          {status.lastGood && <Text variant="caption">{t('school.backups.elsewhere')}</Text>}
        </>
      )}
    </LoadedScreen>
  );
}
