import ClipboardPenIcon from 'lucide-react-native/icons/clipboard-pen';
import HandHeartIcon from 'lucide-react-native/icons/hand-heart';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import { IdentitiesWaitingCard } from '../../screens/identity/IdentityQueueScreen';
import { admissionScreen, donationsScreen, identityScreen } from '../chunks';
import type { RouteTable } from '../route';

const applying = { feature: 'admission' } as const;
const selecting = { ...applying, roles: ['admin'] } as const;
const giving = { feature: 'donations' } as const;
const organising = { ...giving, roles: ['admin'] } as const;

export const admissionRoutes = {
  Identity: { screen: identityScreen('IdentityScreen'), path: 'identity' },
  IdentityQueue: {
    screen: identityScreen('IdentityQueueScreen'),
    path: 'identity-claims',
    roles: ['admin'],
    tool: { group: 'families', label: 'identity.queue', icon: IdCardIcon, order: 210 },
    homeCard: { component: IdentitiesWaitingCard, order: -80 },
  },
  IdentityReview: { screen: identityScreen('IdentityReviewScreen'), roles: ['admin'] },

  Admission: {
    screen: admissionScreen('IntakeScreen'),
    path: 'admission',
    ...applying,
    tile: { label: 'admission.title', icon: ClipboardPenIcon, order: 40 },
  },
  ApplicationForm: {
    screen: admissionScreen('ApplicationFormScreen'),
    path: 'admission/form/:id?',
    ...applying,
  },
  Application: { screen: admissionScreen('ApplicationScreen'), path: 'applications/:id', ...applying },
  AdmissionPeriods: {
    screen: admissionScreen('PeriodsScreen'),
    path: 'admission/periods',
    ...selecting,
    tool: { group: 'families', label: 'selection.title', icon: ClipboardPenIcon, order: 220 },
  },
  AdmissionPeriodForm: { screen: admissionScreen('PeriodFormScreen'), ...selecting },
  Applicants: {
    screen: admissionScreen('ApplicantsScreen'),
    path: 'admission/periods/:periodId',
    ...selecting,
  },
  ApplicantReview: {
    screen: admissionScreen('ApplicantReviewScreen'),
    path: 'applications/:id/review',
    ...selecting,
  },
  AdmissionDecision: { screen: admissionScreen('DecisionScreen'), ...selecting },
  Enrolment: { screen: admissionScreen('EnrolmentScreen'), ...selecting },

  Donations: {
    screen: donationsScreen('DonationsScreen'),
    path: 'donations',
    ...giving,
    tile: { label: 'donations.title', icon: HandHeartIcon, order: 30 },
  },
  Donate: { screen: donationsScreen('DonateScreen'), path: 'donations/:id', ...giving },
  DonationPrograms: {
    screen: donationsScreen('DonationProgramsScreen'),
    path: 'donation-programs',
    ...organising,
    tool: { group: 'families', label: 'donations.programs', icon: HandHeartIcon, order: 230 },
  },
  Donors: { screen: donationsScreen('DonorsScreen'), path: 'donation-programs/:id', ...organising },
  DonationProgramForm: { screen: donationsScreen('DonationProgramFormScreen'), ...organising },
} satisfies RouteTable;
