import { type GroupKind, groupKinds, type ManagedUser } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import HistoryIcon from 'lucide-react-native/icons/history';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card, Rows, Section } from '../../components/Card';
import { RosterRow } from '../../components/PeopleRows';
import { Fact, Row } from '../../components/Row';
import { LoadedScreen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { nameOfUser, rolesText } from '../../utils/peopleText';
import { phoneText } from '../../utils/recordText';
import { SignInHelp, StudentBinding } from './UserAccess';
import { termsText } from './UserAssignments';

function UserFacts({ user }: { user: ManagedUser }) {
  const navigation = useNavigation();
  const { school } = useMe();
  const linesOf = (kind: GroupKind) =>
    user.groups
      .flatMap((held) => (held.kind === kind ? `${held.name}: ${termsText(school, held)}` : []))
      .join('\n');
  const kinds = groupKinds.filter((kind) => (user.groups.length ? linesOf(kind) : kind === 'class'));
  return (
    <Card>
      <Fact label={t('auth.phone')} value={phoneText(user.phone)} />
      <Fact label={t('users.roles')} value={rolesText(user.roles)} />
      {user.roles.includes('teacher') &&
        kinds.map((kind) => (
          <Fact key={kind} label={t(`users.teaches.${kind}`)} value={linesOf(kind) || '–'} />
        ))}
      <Button
        kind="outline"
        isSmall
        icon={PencilIcon}
        label={t('users.edit')}
        onPress={() => navigation.navigate('UserForm', { user })}
      />
    </Card>
  );
}

export function UserScreen({ id }: { id: string }) {
  const navigation = useNavigation();
  const loaded = useResource('getUser', { id });
  const isSelf = useMe().id === id;
  return (
    <LoadedScreen title={loaded.data ? nameOfUser(loaded.data) : t('audit.user')} resource={loaded}>
      {(user) => (
        <>
          {user.deletionRequestedAt && <Callout tone="waiting" text={t('users.deletion.asked')} />}
          <UserFacts user={user} />
          {user.children.length > 0 && (
            <Section title={t('users.children')}>
              <Rows>
                {user.children.map((child) => (
                  <RosterRow key={child.id} student={child} />
                ))}
              </Rows>
            </Section>
          )}
          {!isSelf && <SignInHelp user={user} />}
          <StudentBinding user={user} />
          <Rows>
            <Row
              icon={HistoryIcon}
              title={t('audit.title')}
              onPress={() => navigation.navigate('AuditTrail', { user })}
            />
          </Rows>
        </>
      )}
    </LoadedScreen>
  );
}
