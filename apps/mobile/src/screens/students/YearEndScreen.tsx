import { endpoints } from '@pesantren/contract';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { SubmitButton } from '../../components/form/FormScreen';
import { GroupNameField } from '../../components/form/GroupFields';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useGroupsOfKind } from '../../hooks/useGroupsOfKind';
import { useNoGroups } from '../../hooks/useNoStudents';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { codeOf } from '../../services/callError';
import { askToConfirm, showToast } from '../../stores/overlays';
import { joinWithDots } from '../../utils/recordText';

interface SheetProps {
  name: string;
  size: number;
  onClose: () => void;
}

function ClassSheet({ name, size: count, onClose }: SheetProps) {
  function finish(text: string) {
    onClose();
    showToast(text);
  }

  async function move(to: string, merge = false): Promise<void> {
    try {
      const { students } = await api.moveClass({ from: name, to, merge });
      finish(t('students.yearEnd.moved', { count: students, to }));
    } catch (error) {
      if (codeOf(error) !== 'class_not_empty') throw error;
      const question = {
        title: t('students.yearEnd.mergeQuestion', { to }),
        text: t('students.yearEnd.mergeEffect', { to }),
        confirmLabel: t('students.yearEnd.merge'),
        isDestructive: true,
      };
      if (await askToConfirm(question)) await move(to, true);
    }
  }

  const form = useEntryForm({
    schema: endpoints.moveClass.input,
    initial: { from: name, to: '' },
    send: ({ to }) => move(to),
  });
  const graduate = useAction(async () => {
    const question = {
      title: t('students.yearEnd.graduateQuestion', { count, name }),
      text: t('students.yearEnd.graduateEffect'),
      confirmLabel: t('students.yearEnd.graduate'),
    };
    if (!(await askToConfirm(question))) return;
    const { students } = await api.graduateClass({ class: name });
    finish(t('students.yearEnd.graduated', { count: students }));
  });

  return (
    <Sheet title={joinWithDots(name, t('staff.studentCount', { count }))} onClose={onClose}>
      <GroupNameField form={form} name="to" kind="class" label={t('students.yearEnd.to')} />
      <SubmitButton form={form} label={t('students.yearEnd.move')} />
      <Button
        kind="outline"
        icon={GraduationCapIcon}
        label={t('students.yearEnd.graduate')}
        isBusy={graduate.isBusy}
        onPress={graduate.run}
      />
    </Sheet>
  );
}

export function YearEndScreen() {
  const [chosen, setChosen] = useState<Omit<SheetProps, 'onClose'>>();
  return (
    <>
      <ListScreen
        title={t('students.yearEnd.title')}
        header={<Callout text={t('students.yearEnd.hint')} />}
        pages={useGroupsOfKind('class')}
        renderItem={({ name, size }) => (
          <Row
            icon={UsersIcon}
            title={name}
            caption={t('staff.studentCount', { count: size })}
            onPress={() => setChosen({ name, size })}
          />
        )}
        empty={useNoGroups()}
      />
      {chosen && <ClassSheet {...chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}
