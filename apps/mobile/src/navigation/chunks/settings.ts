export { ChangePinScreen } from '../../screens/settings/ChangePinScreen';
export { FamilyPhoneScreen } from '../../screens/settings/FamilyPhoneScreen';
export { OtherSignInsScreen } from '../../screens/settings/OtherSignInsScreen';
export { OwnDeletionScreen } from '../../screens/settings/OwnDeletionScreen';
export { OwnNameScreen } from '../../screens/settings/OwnNameScreen';
export { SettingsScreen } from '../../screens/settings/SettingsScreen';
