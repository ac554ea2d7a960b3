import { textSettingsOf } from '@pesantren/contract';
import MessageSquareTextIcon from 'lucide-react-native/icons/message-square-text';
import { Rows } from '../../components/Card';
import { SwitchRow } from '../../components/inputs/Toggles';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { useSavedSwitch } from '../../hooks/useSavedSwitch';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { phoneText } from '../../utils/recordText';

export function UrgentTextsSwitch() {
  const me = useMe();
  const toggle = useSavedSwitch(me.urgentTexts, (urgentTexts) => api.updateMe({ urgentTexts }));
  if (!me.roles.includes('guardian')) return null;
  // A switch that shows "on" would promise a text that never comes.
  const isOffered = textSettingsOf(me.school).urgentTexts;
  return (
    <>
      <Rows>
        <SwitchRow
          icon={MessageSquareTextIcon}
          label={t('texts.settings.urgentTexts')}
          {...toggle}
          {...(!isOffered && { value: false, disabled: true })}
        />
      </Rows>
      <Text variant="caption">
        {isOffered ? t('texts.ownHint', { phone: phoneText(me.phone) }) : t('texts.offAtSchool')}
      </Text>
    </>
  );
}
