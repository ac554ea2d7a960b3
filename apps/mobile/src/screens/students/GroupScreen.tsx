import { type Group, groupKinds, limits } from '@pesantren/contract';
import PencilIcon from 'lucide-react-native/icons/pencil';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Checkbox } from '../../components/inputs/Toggles';
import { ListScreen } from '../../components/ListScreen';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { joinWithDots } from '../../utils/recordText';
import { MoveSheet, RenameSheet } from './GroupSheets';

export function GroupScreen({ kind, name: firstName }: Group) {
  const [name, setName] = useState(firstName);
  const [ticks, setTicks] = useState<string[]>([]);
  const [sheet, setSheet] = useState<'rename' | 'move'>();
  const close = () => setSheet(undefined);
  const members = usePages('listGroupMembers', { kind, name, limit: limits.pageRows });
  const ids = members.data?.map(({ id }) => id) ?? [];
  // Someone else may have moved a ticked student away.
  const ticked = ticks.filter((id) => ids.includes(id));

  return (
    <>
      <ListScreen
        title={name}
        subtitle={t(`records.groupKind.${kind}`)}
        action={
          <IconButton icon={PencilIcon} label={t('groups.rename')} onPress={() => setSheet('rename')} />
        }
        header={
          ids.length > 1 &&
          !members.loadMore && (
            <Checkbox
              label={t('groups.tickAll')}
              value={ticked.length === ids.length}
              onChange={(isTicked) => setTicks(isTicked ? ids : [])}
            />
          )
        }
        pages={members}
        renderItem={(student) => (
          <Checkbox
            label={student.name}
            caption={joinWithDots(
              student.studentNo,
              ...groupKinds.map((other) => other !== kind && student[other]),
            )}
            value={ticked.includes(student.id)}
            onChange={(isTicked) =>
              setTicks(isTicked ? [...ticked, student.id] : ticked.filter((id) => id !== student.id))
            }
          />
        )}
        empty={{ icon: UsersIcon, tone: 'neutral', title: t('groups.empty'), text: t('groups.emptyText') }}
        footer={
          ids.length > 0 && (
            <Button
              label={ticked.length ? t('groups.moveTicked', { count: ticked.length }) : t('groups.tickHint')}
              disabled={!ticked.length}
              onPress={() => {
                setTicks(ticked);
                setSheet('move');
              }}
            />
          )
        }
      />
      {sheet === 'rename' && <RenameSheet group={{ kind, name }} onRenamed={setName} onClose={close} />}
      {sheet === 'move' && (
        <MoveSheet studentIds={ticks} kind={kind} onMoved={() => setTicks([])} onClose={close} />
      )}
    </>
  );
}
