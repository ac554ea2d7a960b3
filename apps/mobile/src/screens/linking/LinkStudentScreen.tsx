import { linkForm, readFamilyLink, relations, type Slip } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { cardStyles } from '../../components/Card';
import { CheckField, ChoiceField } from '../../components/form/ChoiceFields';
import { SubmitButton } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { inputStyles } from '../../components/inputs/inputStyles';
import { Stack } from '../../components/Layout';
import { NightScreen } from '../../components/NightHeader';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { CallError } from '../../services/callError';
import { showToast } from '../../stores/overlays';
import { selectStudent } from '../../stores/switcher';
import { errorText } from '../../utils/errorText';
import { OpenedLink } from './OpenedLink';
import { SlipScanSheet } from './SlipScanSheet';

/** The last wrong code starts a block, which its refusal announces. */
const startedBlockText = (error: unknown) =>
  error instanceof CallError && error.code === 'wrong_link_code' && error.details.blockedUntil
    ? errorText(new CallError('link_blocked', error.status, error.details))
    : undefined;

function TypedLink({ studentNo = '', code = '' }: Partial<Slip>) {
  const navigation = useNavigation();
  const { isDemo } = useMe();
  const [isScanning, setScanning] = useState(false);
  const [blockText, setBlockText] = useState<string>();
  const form = useEntryForm({
    schema: linkForm,
    initial: { studentNo, code, consent: false },
    fieldOfError: { wrong_link_code: 'code' },
    async send(values) {
      setBlockText(undefined);
      const { student } = await api.linkStudent(values).catch((error: unknown) => {
        const text = startedBlockText(error);
        if (text) Keyboard.dismiss();
        setBlockText(text);
        throw error;
      });
      selectStudent(student.id);
      showToast(t('linking.linked', { name: student.name }));
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    },
  });

  const { setValue } = form;
  const fill = useCallback(
    (slip: Slip) => {
      setValue('studentNo', slip.studentNo);
      setValue('code', slip.code);
      setScanning(false);
    },
    [setValue],
  );
  useEffect(() => fill({ studentNo, code }), [fill, studentNo, code]);

  return (
    <NightScreen
      title={t('linking.title')}
      text={t('linking.text')}
      footer={
        <>
          {blockText !== undefined && <Callout tone="bad" text={blockText} />}
          <SubmitButton form={form} label={t('linking.submit')} />
        </>
      }
    >
      <Stack gap="l">
        <Button
          kind="outline"
          icon={ScanLineIcon}
          label={t('linking.scan')}
          onPress={() => setScanning(true)}
        />
        <View style={cardStyles.divided} />
        <TextField
          form={form}
          name="studentNo"
          label={t('linking.studentNo')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          form={form}
          name="code"
          label={t('linking.code')}
          hint={isDemo ? t('linking.demoHint') : undefined}
          placeholder="XXXX-XXXX"
          autoCapitalize="characters"
          autoCorrect={false}
          style={inputStyles.code}
        />
        <ChoiceField
          form={form}
          name="relation"
          label={t('linking.relation')}
          choices={relations.map((value) => ({ value, label: t(`records.relation.${value}`) }))}
        />
        <CheckField form={form} name="consent" label={t('linking.consent')} />
      </Stack>
      {isScanning && <SlipScanSheet onScanned={fill} onClose={() => setScanning(false)} />}
    </NightScreen>
  );
}

/** A slip's or a message's link brings the numbers and codes, and leaves nothing to type. */
export function LinkStudentScreen(params: Parameters<typeof readFamilyLink>[0]) {
  const slips = readFamilyLink(params);
  return slips.length ? <OpenedLink key={JSON.stringify(slips)} slips={slips} /> : <TypedLink {...params} />;
}
