import type { RosterField, StudentStatus } from '@pesantren/contract';
import { useOpener } from '../../hooks/useMenu';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { dotted } from '../../utils/recordText';
import { ImportFlow } from './ImportFlow';
import type { PreviewedImport } from './ImportPreview';
import { SampleSheet } from './SampleSheet';
import { SpreadsheetDownload } from './SpreadsheetDownload';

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
      caption: dotted(row.studentNo, row.class, row.dorm),
    })),
    changedRows: result.changedRows.map(({ name, studentNo, changes }) => ({
      title: dotted(name, studentNo),
      caption: changes
        .map(
          ({ field, from, to }) =>
            `${t(`admin.roster.${field}`)}: ${valueText(field, from)} → ${valueText(field, to)}`,
        )
        .join('\n'),
    })),
  };
}

export function RosterImportScreen() {
  const openLinkDesk = useOpener('LinkDesk');
  return (
    <ImportFlow
      title={t('office.roster.title')}
      send={sendRoster}
      nextStep={openLinkDesk && { label: t('office.links.printSlips'), onPress: openLinkDesk }}
    >
      <SampleSheet title={t('office.roster.fileTitle')} text={t('office.roster.fileText')} rows={SAMPLE} />
      <SpreadsheetDownload
        title={t('office.roster.exportTitle')}
        text={t('office.roster.exportText')}
        name={`santri-${schoolToday()}`}
        download={(inClass) => api.exportStudents({ class: inClass })}
      />
    </ImportFlow>
  );
}
