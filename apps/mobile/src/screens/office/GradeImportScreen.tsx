import type { GradeImport } from '@pesantren/contract';
import { Labelled } from '../../components/form/Labelled';
import { Select } from '../../components/inputs/Select';
import type { RowProps } from '../../components/Row';
import { useTermPicker } from '../../hooks/usePickers';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { scoreText, termText } from '../../utils/recordText';
import { ImportFlow } from './ImportFlow';
import type { PreviewedImport } from './ImportPreview';
import { SampleSheet } from './SampleSheet';
import { SpreadsheetDownload } from './SpreadsheetDownload';

const SAMPLE = [
  ['NIS', 'Fikih', 'Nahwu'],
  ['0024017', '88', '91,5'],
  ['0024018', '75', ''],
];

const gradeRow = ({ name, subject, from, to }: GradeImport['newRows'][number]): RowProps => ({
  title: name,
  caption: `${subject}: ${from === null ? '' : `${scoreText(from)} → `}${scoreText(to)}`,
});

export function GradeImportScreen({ term: asked }: { term?: string }) {
  const { term, termPicker } = useTermPicker(asked);

  async function send(file: Uint8Array, dryRun: boolean): Promise<PreviewedImport> {
    const result = await api.importGrades({ term, dryRun }, { file });
    const subjects = result.subjects.join(', ');
    return {
      ...result,
      newRows: result.newRows.map(gradeRow),
      changedRows: result.changedRows.map(gradeRow),
      remark: subjects && t('office.grades.subjects', { subjects }),
    };
  }

  return (
    <ImportFlow title={t('office.grades.title')} target={termText(term)} send={send}>
      <Labelled label={t('office.term')}>
        <Select {...termPicker} />
      </Labelled>
      <SampleSheet title={t('office.grades.fileTitle')} text={t('office.grades.fileText')} rows={SAMPLE} />
      <SpreadsheetDownload
        title={t('office.grades.exportTitle')}
        text={t('office.grades.exportText')}
        name={`nilai-${term}`}
        download={(inClass) => api.exportGrades({ term, class: inClass })}
      />
    </ImportFlow>
  );
}
