import { useNavigation } from '@react-navigation/native';
import BellIcon from 'lucide-react-native/icons/bell';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import PhoneIcon from 'lucide-react-native/icons/phone';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import { Monogram } from '../../components/Badges';
import { Button } from '../../components/Button';
import { Rows, Section } from '../../components/Card';
import { LanguageChips } from '../../components/inputs/LanguageChips';
import { SwitchRow } from '../../components/inputs/Toggles';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { signOut } from '../../services/account';
import { openPrivacyPage } from '../../services/privacyPage';
import { usePreferences } from '../../stores/preferences';
import { joinWithDots, phoneText } from '../../utils/recordText';
import { UrgentTextsSwitch } from './UrgentTextsSwitch';

export function SettingsScreen() {
  const navigation = useNavigation();
  const me = useMe();
  const showsNotices = usePreferences((preferences) => preferences.showsNotices);
  const mayGiveNumber = me.familyPhone || me.roles.some((role) => role === 'teacher' || role === 'admin');
  return (
    <Screen title={t('home.settings')}>
      <Rows>
        <Row
          leading={<Monogram name={me.name} />}
          title={me.name}
          caption={phoneText(me.phone)}
          onPress={() => navigation.navigate('OwnName')}
        />
      </Rows>

      <Section title={t('settings.account')}>
        <Rows>
          <Row
            icon={IdCardIcon}
            title={t('identity.title')}
            caption={t(`identity.${me.identityStatus}`)}
            onPress={() => navigation.navigate('Identity')}
          />
          {mayGiveNumber ? (
            <Row
              icon={PhoneIcon}
              title={t('settings.familyPhone.title')}
              caption={me.familyPhone ? phoneText(me.familyPhone) : t('settings.familyPhone.none')}
              onPress={() => navigation.navigate('FamilyPhone')}
            />
          ) : null}
          <Row
            icon={KeyRoundIcon}
            title={t('settings.changePin')}
            onPress={() => navigation.navigate('ChangePin')}
          />
          <Row
            icon={SmartphoneIcon}
            title={t('settings.signIns.title')}
            caption={t('settings.signIns.caption')}
            onPress={() => navigation.navigate('OtherSignIns')}
          />
          <Row
            icon={UserPlusIcon}
            title={t('linking.title')}
            onPress={() => navigation.navigate('LinkStudent')}
          />
        </Rows>
      </Section>

      <Section title={t('auth.language')}>
        <LanguageChips />
      </Section>

      <Section title={t('home.inbox')}>
        <Rows>
          <SwitchRow
            icon={BellIcon}
            label={t('settings.banners')}
            value={showsNotices}
            onChange={(isOn) => usePreferences.setState({ showsNotices: isOn })}
          />
        </Rows>
        <Text variant="caption">{t('settings.bannersHint')}</Text>
        <UrgentTextsSwitch />
      </Section>

      <Section title={t('settings.privacy')}>
        <Rows>
          <Row icon={ShieldCheckIcon} title={t('auth.privacyPolicy')} onPress={openPrivacyPage} />
          <Row
            icon={Trash2Icon}
            tone="bad"
            title={t('settings.deletion')}
            caption={me.deletionRequestedAt ? t('settings.deletionRequested') : undefined}
            onPress={() => navigation.navigate('OwnDeletion')}
          />
        </Rows>
      </Section>

      <Button kind="outline" icon={LogOutIcon} label={t('auth.signOut')} onPress={signOut} />
      <Text variant="caption" isCentred>
        {joinWithDots(me.school.name, me.school.address)}
      </Text>
    </Screen>
  );
}
