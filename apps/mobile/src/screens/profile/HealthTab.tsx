import { openURL } from 'expo-linking';
import PhoneIcon from 'lucide-react-native/icons/phone';
import { IconTile } from '../../components/Badges';
import { useFirstScreenful } from '../../components/BelowTheFold';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import { Placeholder } from '../../components/Placeholder';
import { Fact } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { momentText } from '../../utils/timeText';
import { HistoryBody, useHistory } from './History';
import { emptyTab, sectionIcons, type TabProps } from './tabs';

export function HealthTab({ profile, resource }: TabProps) {
  const { clinicPhone } = useMe().school;
  const history = useHistory('listHealthVisits', profile.student.id, profile.health);
  const visits = useFirstScreenful(history.data, 3);
  const call = useAction(() => openURL(`tel:${clinicPhone}`));
  return (
    <HistoryBody resource={resource} history={history}>
      {clinicPhone ? (
        <Button kind="outline" icon={PhoneIcon} label={t('profile.health.call')} onPress={call.run} />
      ) : null}
      {!history.data.length && <Placeholder {...emptyTab('health', profile)} />}
      {visits.map(({ id, date, complaint, action, staffName }) => (
        <Card key={id}>
          <Inline>
            <IconTile icon={sectionIcons.health} />
            <Stack fills gap="none">
              <Text variant="subtitle">{complaint}</Text>
              <Text variant="caption">{momentText(date)}</Text>
            </Stack>
          </Inline>
          <Fact label={t('profile.health.care')} value={action} />
          {staffName ? <Fact label={t('profile.health.by')} value={staffName} /> : null}
        </Card>
      ))}
    </HistoryBody>
  );
}
