import type { Relation, Slip } from '@pesantren/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import UserIcon from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { Monogram, Pill } from '../../components/Badges';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { NightScreen } from '../../components/NightHeader';
import { OpenInApp } from '../../components/OpenInApp';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { codeOf } from '../../services/callError';
import { showToast } from '../../stores/overlays';
import { selectStudent } from '../../stores/switcher';
import { errorText } from '../../utils/errorText';

const relationsOffered = ['mother', 'father', 'guardian'] as const;

/** A refusal that concerns one student, and would only be repeated. Any other failure is worth another tap. */
function finalRefusalText(error: unknown): string | undefined {
  const code = codeOf(error);
  if (code === 'wrong_link_code') return t('linking.opened.outdated');
  return code === 'too_many_guardians' || code === 'own_student_account' ? errorText(error) : undefined;
}

/** One tap gives the relation and the consent, and links every child in the link. */
export function OpenedLink({ slips }: { slips: Slip[] }) {
  const navigation = useNavigation();
  const me = useMe();
  const [refusals, setRefusals] = useState(new Map<string, string>());
  const [chosen, setChosen] = useState<Relation>();
  const [isCorrecting, setCorrecting] = useState(false);
  const children = slips.map((slip) => ({
    slip,
    refusal: refusals.get(slip.studentNo),
    linked: me.students.find(({ id, studentNo }) => studentNo === slip.studentNo && id !== me.studentId),
  }));
  const open = children.filter(({ linked, refusal }) => !refusal && (isCorrecting || !linked));
  const firstLinked = children.find(({ linked }) => linked)?.linked;

  function openProfile(studentId: string) {
    selectStudent(studentId);
    navigation.dispatch(StackActions.replace('Profile', { studentId }));
  }

  const linking = useAction(
    async (relation: Relation) => {
      setChosen(relation);
      const students = [];
      let failure: unknown;
      for (const { slip } of open) {
        try {
          students.push((await api.linkStudent({ ...slip, relation, consent: true })).student);
        } catch (error) {
          const text = finalRefusalText(error);
          if (text) setRefusals((earlier) => new Map(earlier).set(slip.studentNo, text));
          else failure = error;
          // A block on one child's number leaves the others free. Without an answer they would only wait in turn.
          if (!text && codeOf(error) !== 'link_blocked') break;
        }
      }
      if (failure) throw failure;
      setCorrecting(false);
      const [first] = students;
      if (!first || students.length < open.length || refusals.size) return;
      showToast(
        students.length > 1
          ? t('linking.opened.linkedAll', { count: students.length })
          : t('linking.linked', { name: first.name }),
      );
      openProfile(first.id);
    },
    { showsError: true },
  );

  const isAsking = linking.isBusy || open.length > 0;
  const isUsed = !isAsking && !refusals.size;
  const refusedText = children.every(({ linked }) => linked) ? 'uncorrectedText' : 'refusedText';
  return (
    <NightScreen
      title={t('linking.title')}
      text={t(`linking.opened.${isAsking ? 'text' : isUsed ? 'linkedText' : refusedText}`)}
      footer={
        !isAsking && (
          <>
            {firstLinked && (
              <Button label={t('linking.opened.openProfile')} onPress={() => openProfile(firstLinked.id)} />
            )}
            {isUsed ? (
              <Button kind="plain" label={t('linking.opened.correct')} onPress={() => setCorrecting(true)} />
            ) : (
              <Button
                kind="outline"
                label={t('linking.opened.typeCode')}
                onPress={() =>
                  navigation.dispatch(
                    StackActions.replace('LinkStudent', { studentNo: [...refusals.keys()][0] }),
                  )
                }
              />
            )}
          </>
        )
      }
    >
      <Rows>
        {children.map(({ slip: { studentNo }, linked, refusal }) => {
          const number = t('linking.opened.number', { studentNo });
          return linked ? (
            <Row
              key={studentNo}
              leading={<Monogram name={linked.name} size={40} />}
              title={linked.name}
              caption={refusal ?? number}
              trailing={<Pill label={t('linking.opened.isLinked')} />}
            />
          ) : (
            <Row
              key={studentNo}
              icon={UserIcon}
              tone={refusal ? 'bad' : 'good'}
              title={number}
              caption={refusal}
            />
          );
        })}
      </Rows>
      {isAsking && (
        <Stack gap="s">
          <Text variant="caption">{t('linking.opened.consent')}</Text>
          {linking.error !== undefined && <Callout tone="bad" text={errorText(linking.error)} />}
          {relationsOffered.map((relation) => (
            <Button
              key={relation}
              kind="outline"
              label={t(`linking.opened.iAm.${relation}`)}
              isBusy={linking.isBusy && relation === chosen}
              disabled={linking.isBusy && relation !== chosen}
              onPress={() => linking.run(relation)}
            />
          ))}
          <OpenInApp />
        </Stack>
      )}
    </NightScreen>
  );
}
