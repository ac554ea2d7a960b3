import { type GroupKind, groupKinds } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { TabStrip } from '../../components/TabStrip';
import { useNoGroups } from '../../hooks/useNoStudents';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { joinWithDots } from '../../utils/recordText';

export function GroupsScreen() {
  const navigation = useNavigation();
  const groups = usePages('listGroupsWithLeads', {});
  const [wanted, setWanted] = useState<GroupKind>('class');
  const kinds = groupKinds.filter((kind) => groups.data?.some((group) => group.kind === kind));
  const shown = kinds.includes(wanted) ? wanted : (kinds[0] ?? wanted);
  return (
    <ListScreen
      title={t('groups.title')}
      below={
        kinds.length > 1 && (
          <TabStrip
            tabs={kinds.map((value) => ({ value, label: t(`records.groupKind.${value}`) }))}
            value={shown}
            onChange={setWanted}
          />
        )
      }
      pages={{ ...groups, data: groups.data?.filter(({ kind }) => kind === shown) }}
      renderItem={({ kind, name, size: count, leads }) => (
        <Row
          icon={UsersIcon}
          title={name}
          caption={joinWithDots(
            t('staff.studentCount', { count }),
            leads.length ? leads.map((lead) => lead || t('audit.nameless')).join(', ') : t('groups.noLead'),
          )}
          onPress={() => navigation.navigate('Group', { kind, name })}
        />
      )}
      empty={useNoGroups()}
    />
  );
}
