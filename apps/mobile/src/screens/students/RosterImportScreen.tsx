import type { RosterField, StudentStatus } from '@pesantren/contract';
import { ImportFlow } from '../../components/import/ImportFlow';
import type { PreviewedImport } from '../../components/import/ImportPreview';
import { SampleSheet } from '../../components/import/SampleSheet';
import { SpreadsheetDownload } from '../../components/import/SpreadsheetDownload';
import { useOpener } from '../../hooks/useMenu';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { joinWithDots } from '../../utils/recordText';

const SAMPLE = [
  ['NIS', 'Nama', 'Kelas'],
  ['0024017', 'Ahmad', 'VIII-A'],
  ['0025001', 'Aisyah', 'VII-B'],
];

const valueText = (name: RosterField, value: string) =>
  name === 'status' ? t(`records.studentStatus.${value as StudentStatus}`) : value || '–';

async function sendRoster(file: Uint8Array, dryRun: boolean): Promise<PreviewedImport> {
  const result = await api.importStudents({ dryRun }, { file });
  return {
    ...result,
    newRows: result.newRows.map((row) => ({
      title: row.name,
      caption: joinWithDots(row.studentNo, row.class, row.dorm),
    })),
    changedRows: result.changedRows.map(({ name, studentNo, changes }) => ({
      title: joinWithDots(name, studentNo),
      caption: changes
        .map(
          ({ field, from, to }) =>
            `${t(`students.roster.${field}`)}: ${valueText(field, from)} → ${valueText(field, to)}`,
        )
        .join('\n'),
    })),
  };
}

export function RosterImportScreen() {
  const openLinkDesk = useOpener('LinkDesk');
  return (
    <ImportFlow
      title={t('imports.roster.title')}
      send={sendRoster}
      nextStep={openLinkDesk && { label: t('linking.desk.printSlips'), onPress: openLinkDesk }}
    >
      <SampleSheet title={t('imports.roster.fileTitle')} text={t('imports.roster.fileText')} rows={SAMPLE} />
      <SpreadsheetDownload
        title={t('imports.roster.exportTitle')}
        text={t('imports.roster.exportText')}
        name={`santri-${schoolToday()}`}
        download={(inClass) => api.exportStudents({ class: inClass })}
      />
    </ImportFlow>
  );
}
