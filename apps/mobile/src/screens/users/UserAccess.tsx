import { endpoints, type ManagedUser, type Student } from '@pesantren/contract';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { Rows, Section } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { SubmitButton } from '../../components/form/FormScreen';
import { Labelled } from '../../components/form/Labelled';
import { TextField } from '../../components/form/TextFields';
import { StudentChooser } from '../../components/inputs/StudentSearch';
import { RosterRow } from '../../components/PeopleRows';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { askToConfirm, showToast } from '../../stores/overlays';
import { PinResetRow } from './PinResetRow';

function NewNumberSheet({ user, onClose }: { user: ManagedUser; onClose: () => void }) {
  const form = useEntryForm({
    schema: endpoints.changeUserPhone.input,
    initial: { id: user.id, phone: '' },
    fieldOfError: { phone_taken: 'phone' },
    async send(change) {
      await api.changeUserPhone(change);
      onClose();
      showToast(t('common.saved'));
    },
  });
  return (
    <Sheet title={t('users.changePhone')} onClose={onClose}>
      <TextField
        form={form}
        name="phone"
        label={t('users.newPhone')}
        hint={t('users.changePhoneEffect')}
        inputMode="tel"
        autoComplete="off"
        autoFocus
      />
      <SubmitButton form={form} />
    </Sheet>
  );
}

/** What the office does for someone who can't sign in. */
export function SignInHelp({ user }: { user: ManagedUser }) {
  const [isChangingNumber, setChangingNumber] = useState(false);
  return (
    <Section title={t('users.signIn')}>
      <Rows>
        <PinResetRow user={user} />
        <Row icon={SmartphoneIcon} title={t('users.changePhone')} onPress={() => setChangingNumber(true)} />
      </Rows>
      {isChangingNumber && <NewNumberSheet user={user} onClose={() => setChangingNumber(false)} />}
    </Section>
  );
}

/** Makes the account a student's own, or undoes that. */
export function StudentBinding({ user }: { user: ManagedUser }) {
  const bind = useAction(async (student: Student) => {
    const question = {
      title: t('users.bindQuestion', { name: student.name }),
      text: t('users.bindEffect'),
      confirmLabel: t('users.bind'),
    };
    if (await askToConfirm(question)) await api.updateUser({ id: user.id, studentId: student.id });
  });
  return (
    <Section title={t('students.roster.account')}>
      {user.student ? (
        <>
          <Rows>
            <RosterRow student={user.student} />
          </Rows>
          <DestructiveButton
            label={t('users.unbind')}
            question={t('users.unbindQuestion')}
            act={() => api.updateUser({ id: user.id, studentId: null })}
          />
        </>
      ) : (
        <Labelled hint={t('users.bindHint')}>
          <StudentChooser label={t('users.bind')} onChoose={bind.run} />
        </Labelled>
      )}
    </Section>
  );
}
