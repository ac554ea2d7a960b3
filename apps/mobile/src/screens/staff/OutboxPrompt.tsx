import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import { Rows } from '../../components/Card';
import { Row } from '../../components/Row';
import { useOpener } from '../../hooks/useMenu';
import { t } from '../../locales/translate';
import { useConnection } from '../../stores/connection';
import { countRefused, useOutbox } from '../../stores/outbox';

/** Leads to the unsent entries, while there are any. `refusedOnly` keeps it from pushing a list down at each tap. */
export function OutboxPrompt({ refusedOnly }: { refusedOnly?: boolean }) {
  const open = useOpener('Outbox');
  const unsent = useConnection((connection) => connection.unsent?.count);
  const refused = useOutbox(({ entries }) => countRefused(entries));
  if (!unsent || (refusedOnly && !refused)) return null;
  return (
    <Rows>
      <Row
        icon={refused ? CircleAlertIcon : CloudUploadIcon}
        tone={refused ? 'bad' : 'waiting'}
        title={refused ? t('staff.outbox.refused', { count: refused }) : t('staff.outbox.title')}
        onPress={open}
      />
    </Rows>
  );
}
