import { limits, type Profile } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Monogram } from '../../../components/Badges';
import { Button } from '../../../components/Button';
import { Rows } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { joinWithDots } from '../../../utils/recordText';

export function Guardians({ student, guardians = [] }: Pick<Profile, 'student' | 'guardians'>) {
  const navigation = useNavigation();
  const { id } = useMe();
  const [isOpen, setOpen] = useState(false);
  if (!guardians.length) return null;
  const mayInvite =
    guardians.length < limits.guardiansPerStudent && guardians.some(({ userId }) => userId === id);
  return (
    <>
      <Rows>
        <Row
          icon={UsersIcon}
          title={t('profile.guardians')}
          caption={guardians.map(({ name }) => name).join(', ')}
          onPress={() => setOpen(true)}
        />
      </Rows>
      {isOpen && (
        <Sheet title={t('profile.guardians')} onClose={() => setOpen(false)}>
          <Rows>
            {guardians.map(({ userId, name, relation }) => (
              <Row
                key={userId}
                leading={<Monogram name={name} />}
                title={name}
                caption={joinWithDots(t(`records.relation.${relation}`), userId === id && t('profile.you'))}
              />
            ))}
          </Rows>
          <Text variant="caption">{t('profile.guardiansHint')}</Text>
          {mayInvite && (
            <Button
              kind="outline"
              icon={UserPlusIcon}
              label={t('invitations.share.title')}
              onPress={() => navigation.navigate('PassOnLink', { studentId: student.id })}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
