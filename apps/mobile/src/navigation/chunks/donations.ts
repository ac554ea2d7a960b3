export { DonateScreen } from '../../screens/donations/DonateScreen';
export { DonationProgramFormScreen } from '../../screens/donations/DonationProgramFormScreen';
export { DonationProgramsScreen } from '../../screens/donations/DonationProgramsScreen';
export { DonationsScreen } from '../../screens/donations/DonationsScreen';
export { DonorsScreen } from '../../screens/donations/DonorsScreen';
