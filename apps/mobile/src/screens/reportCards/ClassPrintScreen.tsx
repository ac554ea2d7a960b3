import { PdfScreen } from '../../components/pdf/PdfScreen';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { fileNameOf } from '../../utils/fileName';
import { type CardSelection, selectionText } from './selection';

export function ClassPrintScreen({
  term,
  inClass,
  twoSided,
}: Required<CardSelection> & { twoSided: boolean }) {
  return (
    <PdfScreen
      title={t('reports.print.title')}
      subtitle={selectionText({ term, inClass })}
      fileName={fileNameOf('pdf', 'rapor', inClass, term)}
      load={() => api.printClassCards({ term, class: inClass, twoSided })}
    />
  );
}
