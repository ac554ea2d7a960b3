import { LINK_CODE_VALID_DAYS } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import PrinterIcon from 'lucide-react-native/icons/printer';
import SendIcon from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { Pill } from '../../components/Badges';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card, Rows } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Select } from '../../components/inputs/Select';
import { Checkbox } from '../../components/inputs/Toggles';
import { Inline, Stack } from '../../components/Layout';
import { ListScreen } from '../../components/ListScreen';
import { Meter } from '../../components/Meter';
import { Row } from '../../components/Row';
import { TabStrip } from '../../components/TabStrip';
import { Text } from '../../components/Text';
import type { TopBarProps } from '../../components/TopBar';
import { useListSearch } from '../../hooks/useListSearch';
import { useNoStudents } from '../../hooks/useNoStudents';
import { type ItemOf, usePages } from '../../hooks/usePages';
import { useClassPicker } from '../../hooks/usePickers';
import { t } from '../../locales/translate';
import { joinWithDots } from '../../utils/recordText';
import { LinkBlocksCard } from './LinkBlocksScreen';

const views = ['classes', 'unlinked', 'everyone'] as const;

function ClassSlips(topBar: TopBarProps) {
  const navigation = useNavigation();
  const classes = usePages('listLinkProgress', {});
  const [withoutGuardian, setWithoutGuardian] = useState(false);
  const print = (inClass?: string) => navigation.navigate('LinkSlips', { class: inClass, withoutGuardian });
  const hasSlips = ({ students, linked }: ItemOf<'listLinkProgress'>) =>
    !withoutGuardian || linked < students;

  function renderClass(progress: ItemOf<'listLinkProgress'>) {
    const { students, linked } = progress;
    const name = progress.class || t('linking.desk.noClass');
    return (
      <Card>
        <Inline>
          <Stack fills gap="xs">
            <Text variant="subtitle">{name}</Text>
            <Meter share={linked / students} />
            <Text variant="caption">{t('linking.desk.progress', { linked, students })}</Text>
          </Stack>
          <IconButton
            icon={PrinterIcon}
            label={t('linking.desk.printFor', { name })}
            disabled={!hasSlips(progress)}
            onPress={() => print(progress.class)}
          />
        </Inline>
      </Card>
    );
  }

  return (
    <ListScreen
      {...topBar}
      pages={classes}
      hasCards
      renderItem={renderClass}
      empty={useNoStudents()}
      header={
        Boolean(classes.data?.length) && (
          <>
            <LinkBlocksCard />
            <Rows>
              <Row
                icon={SendIcon}
                title={t('invitations.title')}
                caption={t('invitations.entryHint')}
                onPress={() => navigation.navigate('Invitations')}
              />
            </Rows>
            <Callout text={t('linking.desk.slipsHint', { days: LINK_CODE_VALID_DAYS })} />
            <Checkbox
              label={t('linking.desk.onlyUnlinked')}
              value={withoutGuardian}
              onChange={setWithoutGuardian}
            />
          </>
        )
      }
      footer={
        classes.data?.some(hasSlips) && (
          <Button icon={PrinterIcon} label={t('linking.desk.printAll')} onPress={() => print()} />
        )
      }
    />
  );
}

function StudentsByLink({ withoutGuardian, ...topBar }: TopBarProps & { withoutGuardian: boolean }) {
  const navigation = useNavigation();
  const noStudents = useNoStudents();
  const { search, header, empty } = useListSearch(
    withoutGuardian ? { icon: CircleCheckIcon, title: t('linking.desk.noneUnlinked') } : noStudents,
  );
  const { inClass, classPicker } = useClassPicker();
  return (
    <ListScreen
      {...topBar}
      pages={usePages('listLinkDeskStudents', { search, class: inClass, withoutGuardian })}
      header={
        <>
          {header}
          <Select {...classPicker} />
        </>
      }
      empty={empty}
      renderItem={({ guardians, ...student }) => (
        <Row
          title={student.name}
          caption={joinWithDots(student.studentNo, student.class)}
          trailing={
            <Pill
              tone={guardians ? 'good' : 'waiting'}
              label={t('linking.desk.guardianCount', { count: guardians })}
            />
          }
          onPress={() => navigation.navigate('StudentLinks', { studentId: student.id })}
        />
      )}
    />
  );
}

export function LinkDeskScreen() {
  const navigation = useNavigation();
  const [view, setView] = useState<(typeof views)[number]>('classes');
  const topBar = {
    title: t('linking.desk.title'),
    action: (
      <IconButton
        icon={LockOpenIcon}
        label={t('linking.desk.unblockAccount')}
        onPress={() => navigation.navigate('LinkUnblock')}
      />
    ),
    below: (
      <TabStrip
        tabs={views.map((value) => ({ value, label: t(`linking.desk.view.${value}`) }))}
        value={view}
        onChange={setView}
      />
    ),
  };
  return view === 'classes' ? (
    <ClassSlips {...topBar} />
  ) : (
    <StudentsByLink {...topBar} withoutGuardian={view === 'unlinked'} />
  );
}
