import { groupKinds, isEnrolled, type Student } from '@pesantren/contract';
import { Card, Section } from '../../../components/Card';
import { Grid } from '../../../components/Layout';
import { Fact } from '../../../components/Row';
import { t } from '../../../locales/translate';

export function Groups({ student }: { student: Student }) {
  const kinds = groupKinds.filter((kind) => student[kind]);
  // A class alone is in the header already.
  if (kinds.every((kind) => kind === 'class')) return null;
  const when = isEnrolled(student) ? 'current' : student.status === 'incoming' ? 'first' : 'last';
  return (
    <Section title={t(`profile.groups.${when}`)}>
      <Card>
        <Grid>
          {kinds.map((kind) => (
            <Fact key={kind} label={t(`records.groupKind.${kind}`)} value={student[kind]} />
          ))}
        </Grid>
      </Card>
    </Section>
  );
}
