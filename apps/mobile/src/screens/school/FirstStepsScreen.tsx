import { type SetupStep, setupSteps } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CheckIcon from 'lucide-react-native/icons/check';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import LinkIcon from 'lucide-react-native/icons/link';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import PrinterIcon from 'lucide-react-native/icons/printer';
import SchoolIcon from 'lucide-react-native/icons/school';
import UserCogIcon from 'lucide-react-native/icons/user-cog';
import { useContext } from 'react';
import { IconTile } from '../../components/Badges';
import { Card, Rows } from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import { Meter } from '../../components/Meter';
import { Row } from '../../components/Row';
import { LoadedScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { MenuContext } from '../../hooks/useMenu';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { joinWithDots, numberText } from '../../utils/recordText';

const stepTools = {
  details: { icon: SchoolIcon, route: 'SchoolDetails' },
  roster: { icon: FileSpreadsheetIcon, route: 'RosterImport' },
  subjects: { icon: BookOpenIcon, route: 'SchoolSubjects' },
  teachers: { icon: UserCogIcon, route: 'Users' },
  slips: { icon: PrinterIcon, route: 'LinkDesk' },
  guardians: { icon: LinkIcon, route: 'LinkDesk' },
} as const satisfies Record<SetupStep, object>;

function Progress({ done }: { done: readonly SetupStep[] }) {
  return (
    <>
      <Meter share={done.length / setupSteps.length} />
      <Text variant="caption">
        {t('school.setup.progress', { done: done.length, all: setupSteps.length })}
      </Text>
    </>
  );
}

/** On Home, until every step is taken. */
export function FirstStepsCard() {
  const navigation = useNavigation();
  const done = useResource('getSetup', {}).data?.done;
  const next = done && setupSteps.find((step) => !done.includes(step));
  if (!done || !next) return null;
  return (
    <Card onPress={() => navigation.navigate('FirstSteps')}>
      <Inline>
        <IconTile icon={ListChecksIcon} />
        <Stack fills gap="none">
          <Text variant="subtitle">{t('school.setup.title')}</Text>
          <Text variant="caption">{t('school.setup.next', { step: t(`school.setup.step.${next}`) })}</Text>
        </Stack>
      </Inline>
      <Progress done={done} />
    </Card>
  );
}

export function FirstStepsScreen() {
  const menu = useContext(MenuContext);
  return (
    <LoadedScreen title={t('school.setup.title')} resource={useResource('getSetup', {})}>
      {({ done, students, linkedStudents }) => (
        <>
          <Card>
            <Text variant="subtitle">
              {t(done.length === setupSteps.length ? 'school.setup.finished' : 'school.setup.aim')}
            </Text>
            <Progress done={done} />
          </Card>
          <Rows>
            {setupSteps.map((step) => (
              <Row
                key={step}
                icon={done.includes(step) ? CheckIcon : stepTools[step].icon}
                tone={done.includes(step) ? 'good' : 'neutral'}
                title={t(`school.setup.step.${step}`)}
                caption={joinWithDots(
                  done.includes(step) && t('common.done'),
                  t(`school.setup.hint.${step}`, {
                    linked: numberText(linkedStudents),
                    all: numberText(students),
                  }),
                )}
                onPress={menu.find(({ name }) => name === stepTools[step].route)?.open}
              />
            ))}
          </Rows>
        </>
      )}
    </LoadedScreen>
  );
}
