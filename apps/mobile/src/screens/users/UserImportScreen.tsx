import type { StaffChange } from '@pesantren/contract';
import { ImportFlow } from '../../components/import/ImportFlow';
import type { PreviewedImport } from '../../components/import/ImportPreview';
import { SampleSheet } from '../../components/import/SampleSheet';
import { SpreadsheetDownload } from '../../components/import/SpreadsheetDownload';
import type { RowProps } from '../../components/Row';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { assignmentText, groupText } from '../../utils/groupText';
import { rolesText } from '../../utils/peopleText';
import { joinWithDots, phoneText } from '../../utils/recordText';

const SAMPLE = [
  ['Nama', 'No HP', 'Peran', 'Mengajar'],
  ['Hasan', '0812…', 'Guru', 'VII-A'],
  ['Aminah', '0857…', 'Klinik', ''],
];

const changeRow = ({ name, phone, roles, groups }: StaffChange): RowProps => ({
  title: name,
  caption: [
    joinWithDots(phoneText(phone), rolesText(roles)),
    ...groups.map((group) => `${groupText(group, groups)}: ${assignmentText(group, group.subjects)}`),
  ].join('\n'),
});

async function sendStaff(file: Uint8Array, dryRun: boolean): Promise<PreviewedImport> {
  const result = await api.importStaff({ dryRun }, { file });
  return {
    ...result,
    newRows: result.newRows.map(changeRow),
    changedRows: result.changedRows.map(changeRow),
  };
}

export function UserImportScreen() {
  return (
    <ImportFlow title={t('users.import.title')} send={sendStaff}>
      <SampleSheet title={t('users.import.fileTitle')} text={t('users.import.fileText')} rows={SAMPLE} />
      <SpreadsheetDownload
        title={t('users.import.exportTitle')}
        text={t('imports.roster.exportText')}
        name={`petugas-${schoolToday()}`}
        hasNoClasses
        download={() => api.exportStaff({})}
      />
    </ImportFlow>
  );
}
