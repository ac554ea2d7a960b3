import { isLapsed, isUnused, type Permit } from '@pesantren/contract';
import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import { useState } from 'react';
import { useFirstScreenful } from '../../../components/BelowTheFold';
import { Rows, Section } from '../../../components/Card';
import { Placeholder } from '../../../components/Placeholder';
import { PermitPill } from '../../../components/RecordPills';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../locales/translate';
import { joinWithDots } from '../../../utils/recordText';
import { dayOfText } from '../../../utils/timeText';
import { HistoryBody, useHistory } from '../History';
import { emptyTab, type TabProps } from '../tabs';
import { PermitCard } from './PermitCard';
import { latenessText } from './steps';

export function PermitsTab({ profile, resource }: TabProps) {
  const history = useHistory('listPermits', profile.student.id, profile.permits);
  const [detailId, setDetailId] = useState<string>();
  const now = useNow();
  const isOpen = (permit: Permit) => permit.status === 'out' || (isUnused(permit) && !isLapsed(permit, now));
  const { outOn } = profile;
  const open = [
    ...(outOn ? [outOn] : []),
    ...history.data.filter((permit) => isOpen(permit) && permit.id !== outOn?.id),
  ];
  const ended = useFirstScreenful(
    history.data.filter((permit) => !isOpen(permit)),
    6,
  );
  const detail = ended.find(({ id }) => id === detailId);

  return (
    <HistoryBody resource={resource} history={history}>
      {!history.data.length && <Placeholder {...emptyTab('permits', profile)} />}
      {open.map((permit) => (
        <PermitCard key={permit.id} permit={permit} profile={profile} />
      ))}
      {ended.length > 0 && (
        <Section title={t('profile.permits.history')}>
          <Rows>
            {ended.map((permit) => (
              <Row
                key={permit.id}
                icon={DoorOpenIcon}
                title={permit.reason}
                caption={joinWithDots(dayOfText(permit.from), latenessText(permit))}
                trailing={<PermitPill permit={permit} />}
                onPress={() => setDetailId(permit.id)}
              />
            ))}
          </Rows>
        </Section>
      )}
      {detail && (
        <Sheet title={t('profile.permits.details')} onClose={() => setDetailId(undefined)}>
          <PermitCard permit={detail} profile={profile} />
        </Sheet>
      )}
    </HistoryBody>
  );
}
