import PhoneIcon from 'lucide-react-native/icons/phone';
import { useFirstScreenful } from '../../../components/BelowTheFold';
import { Button } from '../../../components/Button';
import { dial } from '../../../components/CallButtons';
import { Callout } from '../../../components/Callout';
import { Section } from '../../../components/Card';
import { IllnessCard } from '../../../components/health/IllnessCard';
import { StandingNotes } from '../../../components/health/StandingNotes';
import { Stack } from '../../../components/Layout';
import { Placeholder } from '../../../components/Placeholder';
import { useMe } from '../../../hooks/useMe';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../locales/translate';
import { describeHealth } from '../../../utils/illnessText';
import { HistoryBody, useHistory } from '../History';
import { emptyTab, sectionIcons, type TabProps } from '../tabs';

export function HealthTab({ profile, resource }: TabProps) {
  const { school } = useMe();
  const { title, text, tone } = describeHealth(profile, useNow(), school);
  const history = useHistory('listHealthVisits', profile.student.id, profile.health);
  const illnesses = useFirstScreenful(history.data, 2);
  const phone = school.clinicPhone || school.officePhone;
  return (
    <HistoryBody resource={resource} history={history}>
      {!profile.arrivesOn && <Callout icon={sectionIcons.health} title={title} text={text} tone={tone} />}
      {phone ? (
        <Button
          kind="outline"
          icon={PhoneIcon}
          label={t(school.clinicPhone ? 'profile.health.call' : 'auth.callOffice')}
          onPress={() => dial(phone)}
        />
      ) : null}
      {profile.healthNotes && <StandingNotes studentId={profile.student.id} notes={profile.healthNotes} />}
      {illnesses.length ? (
        <Section title={t('illness.history')}>
          <Stack>
            {illnesses.map((illness) => (
              <IllnessCard key={illness.id} illness={illness} />
            ))}
          </Stack>
        </Section>
      ) : (
        <Placeholder {...emptyTab('health', profile)} />
      )}
    </HistoryBody>
  );
}
