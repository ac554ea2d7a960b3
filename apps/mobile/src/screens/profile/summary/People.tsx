import type { Lead, Profile } from '@pesantren/contract';
import SchoolIcon from 'lucide-react-native/icons/school';
import { Monogram } from '../../../components/Badges';
import { CallButton } from '../../../components/CallButtons';
import { Rows, Section } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { phoneText } from '../../../utils/recordText';

function LeadRow({ name, groups, phone }: Lead) {
  const lines = groups.map((group) => t(`people.leadOf.${group.kind}`, { name: group.name }));
  if (phone) lines.push(phoneText(phone));
  return (
    <Row
      leading={<Monogram name={name} />}
      title={name}
      caption={lines.join('\n')}
      trailing={phone ? <CallButton name={name} phone={phone} /> : undefined}
    />
  );
}

/** Who looks after the child today, and the office. A profile that was cached by release 0.1.0 has no `leads`. */
export function People({ leads = [] }: Pick<Profile, 'leads'>) {
  const { officePhone, address } = useMe().school;
  const office = t('people.office');
  if (!leads.length && !officePhone && !address) return null;
  return (
    <Section title={t('people.title')}>
      <Rows>
        {leads.map((lead) => (
          <LeadRow key={lead.userId} {...lead} />
        ))}
        <Row
          icon={SchoolIcon}
          title={office}
          caption={officePhone ? phoneText(officePhone) : address}
          trailing={officePhone ? <CallButton name={office} phone={officePhone} /> : undefined}
        />
      </Rows>
    </Section>
  );
}
