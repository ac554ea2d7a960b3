import { useState } from 'react';
import { Callout } from '../../components/Callout';
import { Card, Section } from '../../components/Card';
import { Checkbox } from '../../components/inputs/Toggles';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { ShareLinkButton } from './ShareLinkButton';

/** Siblings are left out until ticked, since they may have another father or mother. */
export function PassOnLinkScreen({ studentId }: { studentId: string }) {
  const me = useMe();
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const siblings = me.students.filter(({ id }) => id !== studentId && id !== me.studentId);
  return (
    <Screen
      title={t('invitations.share.title')}
      subtitle={me.students.find(({ id }) => id === studentId)?.name}
      footer={<ShareLinkButton studentIds={[studentId, ...tickedIds]} />}
    >
      <Callout text={t('invitations.share.text')} />
      {siblings.length > 0 && (
        <Section title={t('invitations.share.siblings')}>
          <Card>
            {siblings.map(({ id, name }) => (
              <Checkbox
                key={id}
                label={name}
                value={tickedIds.includes(id)}
                onChange={(isTicked) =>
                  setTickedIds(isTicked ? [...tickedIds, id] : tickedIds.filter((other) => other !== id))
                }
              />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
