import {
  type FileColumns,
  IMPORT_PREVIEW_ROWS,
  type ImportSummary,
  type RowRemark,
  type SubjectMatch,
} from '@pesantren/contract';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlusIcon from 'lucide-react-native/icons/plus';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { t } from '../../locales/translate';
import { joinWithDots, numberText } from '../../utils/recordText';
import { Callout } from '../Callout';
import { Rows } from '../Card';
import { Row, type RowProps } from '../Row';
import { Screen } from '../Screen';
import { TabStrip } from '../TabStrip';
import { Text } from '../Text';
import type { TopBarProps } from '../TopBar';

export interface PreviewedImport extends ImportSummary, Partial<FileColumns> {
  newRows: RowProps[];
  changedRows: RowProps[];
  /** Anything else that was read from the file. */
  remark?: string;
  /** What the user should not overlook. */
  notice?: string;
  matches?: SubjectMatch[];
}

const remarkRow = ({ sheet, row, code, ...details }: RowRemark): RowProps => ({
  title: joinWithDots(t('imports.row', { row }), sheet),
  caption: t(`imports.remark.${code}`, details),
});

function listsOf({ wrong, faults, warnings, added, newRows, changed, changedRows }: PreviewedImport) {
  const lists = [
    { kind: 'wrong', count: wrong, rows: faults.map(remarkRow), icon: CircleAlertIcon, tone: 'bad' },
    {
      kind: 'warnings',
      count: warnings.length,
      rows: warnings.map(remarkRow),
      icon: TriangleAlertIcon,
      tone: 'waiting',
    },
    { kind: 'changed', count: changed, rows: changedRows, icon: PencilIcon, tone: 'info' },
    { kind: 'added', count: added, rows: newRows, icon: PlusIcon, tone: 'good' },
  ] as const;
  return lists.filter(({ count }) => count);
}

interface Props extends TopBarProps {
  preview: PreviewedImport;
  footer: ReactNode;
  /** Ways to have the file read otherwise. */
  children?: ReactNode;
}

/** What a file would do. The list that most needs a look comes first. */
export function ImportPreview({ preview, children, ...screen }: Props) {
  const { wrong, added, changed, unchanged, usedNisn, ignoredColumns, remark, notice } = preview;
  const lists = listsOf(preview);
  const [chosen, choose] = useState<string>();
  const shown = lists.find(({ kind }) => kind === chosen) ?? lists[0];
  const tabs = lists.map(({ kind, count }) => ({
    value: kind,
    label: `${t(`imports.list.${kind}`)} ${numberText(count)}`,
  }));

  return (
    <Screen {...screen} below={shown && <TabStrip tabs={tabs} value={shown.kind} onChange={choose} />}>
      {wrong ? (
        <Callout
          tone="bad"
          title={t('imports.wrongRows', { count: wrong })}
          text={t('imports.fixAndRetry')}
        />
      ) : (
        <Callout
          tone="info"
          title={t(added + changed ? 'imports.checkFirst' : 'imports.nothingNew')}
          text={t('imports.counts', { added, changed, unchanged })}
        />
      )}
      {usedNisn && <Callout tone="waiting" text={t('imports.usedNisn')} />}
      {notice ? <Callout tone="waiting" text={notice} /> : null}
      {remark ? <Text variant="caption">{remark}</Text> : null}
      {ignoredColumns.length > 0 && (
        <Text variant="caption">
          {t('imports.ignoredColumns', {
            columns: ignoredColumns.map((name) => `“${name}”`).join(', '),
          })}
        </Text>
      )}
      {children}
      {shown && (
        <Rows>
          {shown.rows.map((row, index) => (
            <Row key={index} icon={shown.icon} tone={shown.tone} {...row} />
          ))}
        </Rows>
      )}
      {shown && shown.rows.length >= IMPORT_PREVIEW_ROWS && (
        <Text variant="caption" isCentred>
          {t('imports.firstRowsOnly', { rows: shown.rows.length })}
        </Text>
      )}
    </Screen>
  );
}
