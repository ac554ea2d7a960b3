import type { GradeImport } from '@pesantren/contract';
import { Labelled } from '../../components/form/Labelled';
import { ImportFlow } from '../../components/import/ImportFlow';
import type { PreviewedImport } from '../../components/import/ImportPreview';
import { SampleSheet } from '../../components/import/SampleSheet';
import { SpreadsheetDownload } from '../../components/import/SpreadsheetDownload';
import { Select } from '../../components/inputs/Select';
import type { RowProps } from '../../components/Row';
import { useTermPicker } from '../../hooks/usePickers';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { scoreText, termText } from '../../utils/recordText';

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
      remark: subjects && t('imports.grades.subjects', { subjects }),
    };
  }

  return (
    <ImportFlow title={t('imports.grades.title')} target={termText(term)} send={send}>
      <Labelled label={t('common.term')}>
        <Select {...termPicker} />
      </Labelled>
      <SampleSheet title={t('imports.grades.fileTitle')} text={t('imports.grades.fileText')} rows={SAMPLE} />
      <SpreadsheetDownload
        title={t('imports.grades.exportTitle')}
        text={t('imports.grades.exportText')}
        term={term}
        name={`nilai-${term}`}
        download={(inClass) => api.exportGrades({ term, class: inClass })}
      />
    </ImportFlow>
  );
}
