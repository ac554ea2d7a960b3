import { type InputOf, rosterMeanings } from '@pesantren/contract';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { Labelled } from '../../components/form/Labelled';
import { columnAnswers } from '../../components/import/answers';
import { ImportFlow } from '../../components/import/ImportFlow';
import type { PreviewedImport } from '../../components/import/ImportPreview';
import { SampleSheet } from '../../components/import/SampleSheet';
import { SpreadsheetDownload } from '../../components/import/SpreadsheetDownload';
import { DateInput } from '../../components/inputs/DateInput';
import { useOpener } from '../../hooks/useMenu';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { joinWithDots } from '../../utils/recordText';
import { dateText } from '../../utils/timeText';
import { rosterFactText, rosterValueText } from './rosterText';

const SAMPLE = [
  ['NIS', 'Nama', 'Kelas'],
  ['0024017', 'Ahmad', 'VIII-A'],
  ['0025001', 'Aisyah', 'VII-B'],
];

const readFields = [
  'diniyah',
  'room',
  'gender',
  'birthDate',
  'firstDay',
  'fatherPhone',
  'motherPhone',
  'guardianPhone',
] as const;

async function sendRoster(file: Uint8Array, input: InputOf<'importStudents'>): Promise<PreviewedImport> {
  const result = await api.importStudents(input, { file });
  return {
    ...result,
    remark: result.usedRoomAsDorm ? t('imports.roster.usedRoomAsDorm') : undefined,
    newRows: result.newRows.map((row) => ({
      title: row.name,
      caption: [
        joinWithDots(row.studentNo, row.class, row.dorm),
        ...readFields.flatMap((field) => (row[field] ? rosterFactText(field, row[field]) : [])),
      ].join('\n'),
    })),
    changedRows: result.changedRows.map(({ name, studentNo, changes }) => ({
      title: joinWithDots(name, studentNo),
      caption: changes
        .map(({ field, from, to }) => `${rosterFactText(field, from)} → ${rosterValueText(field, to)}`)
        .join('\n'),
    })),
  };
}

export function RosterImportScreen() {
  const openLinkDesk = useOpener('LinkDesk');
  const [from, setFrom] = useState('');
  const meanings = rosterMeanings.map((value) => ({
    value,
    label: t(
      value === 'bothNumbers' || value === 'ignore' ? `imports.meaning.${value}` : `students.roster.${value}`,
    ),
  }));
  return (
    <ImportFlow
      title={t('imports.roster.title')}
      target={from && t('students.roster.since', { day: dateText(from) })}
      send={(file, dryRun, answers) =>
        sendRoster(file, { dryRun, from: from || undefined, ...columnAnswers(answers) })
      }
      meanings={meanings}
      nextStep={openLinkDesk && { label: t('linking.desk.printSlips'), onPress: openLinkDesk }}
    >
      <SampleSheet title={t('imports.roster.fileTitle')} text={t('imports.roster.fileText')} rows={SAMPLE} />
      <Card>
        <Labelled label={t('students.roster.from')} hint={t('imports.roster.fromHint')}>
          <DateInput label={t('students.roster.from')} mode="date" value={from} onChange={setFrom} />
        </Labelled>
      </Card>
      <SpreadsheetDownload
        title={t('imports.roster.exportTitle')}
        text={t('imports.roster.exportText')}
        name={`santri-${schoolToday()}`}
        download={(inClass) => api.exportStudents({ class: inClass })}
      />
    </ImportFlow>
  );
}
