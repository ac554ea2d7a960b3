import type { InputOf } from '@pesantren/contract';
import { PdfScreen } from '../../components/pdf/PdfScreen';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { fileNameOf } from '../../utils/fileName';

export function LinkSlipsScreen({
  studentName,
  ...selection
}: InputOf<'printLinkSlips'> & { studentName?: string }) {
  const subject = studentName ?? selection.class;
  return (
    <PdfScreen
      title={t('linking.desk.slips')}
      subtitle={subject}
      fileName={fileNameOf('pdf', 'kode', subject)}
      load={() => api.printLinkSlips(selection)}
    />
  );
}
