import { formatRupiah } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/ListScreen';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { useListSearch } from '../../../hooks/useListSearch';
import { usePages } from '../../../hooks/usePages';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { schoolToday } from '../../../services/clock';
import { shareFile } from '../../../services/shareFile';
import { joinWithDots } from '../../../utils/recordText';

export function ArrearsScreen() {
  const navigation = useNavigation();
  const { search, ...list } = useListSearch({ icon: CircleCheckIcon, title: t('finance.noArrears') });
  const sheet = useAction(async () =>
    shareFile(`tunggakan-${schoolToday()}.xlsx`, await api.exportArrears()),
  );
  return (
    <ListScreen
      {...list}
      title={t('finance.arrears')}
      action={
        <IconButton
          icon={FileSpreadsheetIcon}
          label={t('finance.exportArrears')}
          disabled={sheet.isBusy}
          onPress={sheet.run}
        />
      }
      pages={usePages('listArrears', { search })}
      renderItem={({ billCount, total, ...student }) => (
        <Row
          title={student.name}
          caption={joinWithDots(
            student.studentNo,
            student.class,
            t('finance.billCount', { count: billCount }),
          )}
          trailing={<Text variant="strong">{formatRupiah(total)}</Text>}
          onPress={() => navigation.navigate('StudentMoney', { student })}
        />
      )}
    />
  );
}
