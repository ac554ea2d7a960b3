import type { Profile } from '@pesantren/contract';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Monogram } from '../../../components/Badges';
import { Rows } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { joinWithDots } from '../../../utils/recordText';

export function Guardians({ guardians = [] }: Pick<Profile, 'guardians'>) {
  const { id } = useMe();
  const [isOpen, setOpen] = useState(false);
  if (!guardians.length) return null;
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
        </Sheet>
      )}
    </>
  );
}
