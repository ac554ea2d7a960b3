import type { FamilyMember } from '@pesantren/contract';
import PhoneIcon from 'lucide-react-native/icons/phone';
import PhoneOffIcon from 'lucide-react-native/icons/phone-off';
import { useCallback, useEffect, useState } from 'react';
import { t } from '../locales/translate';
import { api } from '../services/api';
import { joinWithDots, phoneText } from '../utils/recordText';
import { Button } from './Button';
import { CallButton } from './CallButtons';
import { Rows } from './Card';
import { Loaded } from './Loaded';
import { Placeholder } from './Placeholder';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';

function MemberRow({ name, relation, phone, isLinked }: FamilyMember) {
  const relationText = t(`records.relation.${relation}`);
  const title = name || relationText;
  return (
    <Row
      title={title}
      caption={`${joinWithDots(name && relationText, t(isLinked ? 'people.linked' : 'people.onRoster'))}\n${phoneText(phone)}`}
      trailing={<CallButton name={title} phone={phone} />}
    />
  );
}

interface Props {
  studentId: string;
  studentName?: string;
}

/** The numbers stay out of the query cache: the phone keeps none, and each opening is one entry in the audit log. */
export function FamilySheet({ studentId, studentName, onClose }: Props & { onClose: () => void }) {
  const [answer, setAnswer] = useState<{ data?: FamilyMember[]; error?: unknown }>({});
  const reload = useCallback(
    () =>
      api.lookUpFamily({ studentId }).then(
        ({ items }) => setAnswer({ data: items }),
        (error: unknown) => setAnswer({ error }),
      ),
    [studentId],
  );
  useEffect(() => void reload(), [reload]);

  return (
    <Sheet
      title={studentName ? t('people.familyOf', { name: studentName }) : t('people.callFamily')}
      onClose={onClose}
    >
      <Loaded resource={{ data: answer.data, error: answer.error, reload }}>
        {(members) =>
          members.length ? (
            <>
              <Rows>
                {members.map((member) => (
                  <MemberRow key={member.phone} {...member} />
                ))}
              </Rows>
              <Text variant="caption">{t('people.logged')}</Text>
            </>
          ) : (
            <Placeholder
              icon={PhoneOffIcon}
              tone="neutral"
              title={t('people.noFamily')}
              text={t('people.noFamilyText')}
            />
          )
        }
      </Loaded>
    </Sheet>
  );
}

/** For the clinic, the permit desk and a student's leads. */
export function CallFamily(student: Props) {
  // By id, since a list reuses this component for another student's row.
  const [openFor, setOpenFor] = useState<string>();
  const close = () => setOpenFor(undefined);
  return (
    <>
      <Button
        kind="outline"
        isSmall
        icon={PhoneIcon}
        label={t('people.callFamily')}
        onPress={() => setOpenFor(student.studentId)}
      />
      {openFor === student.studentId && <FamilySheet {...student} onClose={close} />}
    </>
  );
}
