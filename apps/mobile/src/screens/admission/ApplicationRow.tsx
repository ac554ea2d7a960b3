import type { Application } from '@pesantren/contract';
import { Pill } from '../../components/Badges';
import { Row } from '../../components/Row';
import { t } from '../../locales/translate';
import { standingOf, standingTones } from './standing';

interface Props {
  application: Application;
  caption: string;
  onPress: () => void;
}

export function ApplicationRow({ application, ...row }: Props) {
  const standing = standingOf(application);
  return (
    <Row
      title={application.applicantName}
      trailing={<Pill label={t(`admission.standing.${standing}`)} tone={standingTones[standing]} />}
      {...row}
    />
  );
}
