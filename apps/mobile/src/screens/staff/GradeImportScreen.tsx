import { type GradeImport, gradeMeanings } from '@pesantren/contract';
import { Labelled } from '../../components/form/Labelled';
import { type Answers, asLines, columnAnswers } from '../../components/import/answers';
import { ImportFlow } from '../../components/import/ImportFlow';
import type { PreviewedImport } from '../../components/import/ImportPreview';
import { SampleSheet } from '../../components/import/SampleSheet';
import { SpreadsheetDownload } from '../../components/import/SpreadsheetDownload';
import { Select } from '../../components/inputs/Select';
import type { RowProps } from '../../components/Row';
import { useTermPicker } from '../../hooks/usePickers';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { joinWithDots, scoreText, termText } from '../../utils/recordText';

const SAMPLE = [
  ['NIS', 'Fikih', 'Nahwu'],
  ['0024017', '88', '91,5'],
  ['0024018', '75', ''],
];

const gradeRow = ({ name, subject, title, from, to }: GradeImport['newRows'][number]): RowProps => ({
  title: name,
  caption: `${joinWithDots(subject, title)}: ${from === null ? '' : `${scoreText(from)} → `}${scoreText(to)}`,
});

/** How the file's names and columns were read. */
const readingText = ({ subjects, matches, rules }: GradeImport) =>
  [
    ...(subjects.length ? [t('imports.grades.subjects', { subjects: subjects.join(', ') })] : []),
    ...matches
      .filter(({ outcome, isName }) => isName && (outcome === 'matched' || outcome === 'answered'))
      .map(({ text, subject }) => t('imports.grades.readAs', { text, subject })),
    ...rules.map(({ subject, rule, columns, parts }) =>
      t(`imports.grades.rule.${rule}`, {
        subject: subject || t('imports.grades.eachSubject'),
        columns: columns.join(', '),
        parts: parts.join(', '),
      }),
    ),
  ].join('\n');

function previewOf(result: GradeImport): PreviewedImport {
  const { assessments, matches } = result;
  const names = matches.filter(({ outcome }) => outcome === 'new').map(({ subject }) => subject);
  return {
    ...result,
    added: result.added + assessments.added,
    changed: result.changed + assessments.changed,
    unchanged: result.unchanged + assessments.unchanged,
    newRows: [...result.newRows, ...assessments.newRows].map(gradeRow),
    changedRows: [...result.changedRows, ...assessments.changedRows].map(gradeRow),
    notice: names.length ? t('imports.grades.newSubjects', { subjects: names.join(', ') }) : undefined,
    remark: readingText(result),
  };
}

export function GradeImportScreen({ term: asked }: { term?: string }) {
  const { term, termPicker } = useTermPicker(asked);
  const meanings = gradeMeanings.map((value) => ({ value, label: t(`imports.meaning.${value}`) }));

  async function send(file: Uint8Array, dryRun: boolean, answers: Answers) {
    const input = {
      ...columnAnswers(answers),
      subjects: asLines(answers.subjects),
      remember: answers.remember,
    };
    return previewOf(await api.importGrades({ term, dryRun, ...input }, { file }));
  }

  return (
    <ImportFlow title={t('imports.grades.title')} target={termText(term)} send={send} meanings={meanings}>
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
