import { endpoints, featureGroups, type FeatureKey, type Flag, roles } from '@pesantren/contract';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Rows, Section } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { SubmitButton } from '../../components/form/FormScreen';
import { IconButton } from '../../components/IconButton';
import { SwitchRow } from '../../components/inputs/Toggles';
import { Inline, Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { useSavedSwitch } from '../../hooks/useSavedSwitch';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { roleChoices, rolesText } from '../../utils/peopleText';

const openToAll: Flag = { enabled: true, roles: [] };

const featureName = (key: FeatureKey) => t(`school.features.name.${key}`);

function RolesSheet({ featureKey, onClose }: { featureKey: FeatureKey; onClose: () => void }) {
  const form = useEntryForm({
    schema: endpoints.setFlag.input,
    initial: { key: featureKey, ...(useMe().flags[featureKey] ?? openToAll) },
    send: (flag) => api.setFlag(flag).then(onClose),
  });
  return (
    <Sheet title={featureName(featureKey)} onClose={onClose}>
      <ChoiceField
        form={form}
        name="roles"
        label={t('school.features.onlyFor')}
        hint={t('school.features.onlyForHint')}
        choices={roleChoices(roles)}
      />
      <SubmitButton form={form} />
    </Sheet>
  );
}

function FeatureSwitch({ featureKey, onRoles }: { featureKey: FeatureKey; onRoles: () => void }) {
  const flag = useMe().flags[featureKey] ?? openToAll;
  const toggle = useSavedSwitch(flag.enabled, (enabled) => api.setFlag({ key: featureKey, enabled }));
  const isOn = toggle.value;
  const name = featureName(featureKey);
  return (
    <Inline gap="xs">
      <Stack fills>
        <SwitchRow
          label={name}
          caption={isOn ? rolesText(flag.roles) || t('school.features.everyone') : t('school.features.off')}
          {...toggle}
        />
      </Stack>
      <IconButton
        look="plain"
        icon={UsersIcon}
        label={t('school.features.rolesOf', { name })}
        disabled={!isOn || !flag.enabled}
        onPress={onRoles}
      />
    </Inline>
  );
}

export function FeaturesScreen() {
  const [limiting, setLimiting] = useState<FeatureKey>();
  return (
    <Screen title={t('school.features.title')}>
      <Text color="inkSoft">{t('school.features.hint')}</Text>
      {(['profile', 'staff', 'services'] as const).map((group) => (
        <Section key={group} title={t(`school.features.group.${group}`)}>
          <Rows>
            {featureGroups[group].map((key) => (
              <FeatureSwitch key={key} featureKey={key} onRoles={() => setLimiting(key)} />
            ))}
          </Rows>
        </Section>
      ))}
      {limiting && <RolesSheet featureKey={limiting} onClose={() => setLimiting(undefined)} />}
    </Screen>
  );
}
