import ClipboardPenIcon from 'lucide-react-native/icons/clipboard-pen';
import HandHeartIcon from 'lucide-react-native/icons/hand-heart';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import { ApplicationScreen } from '../../screens/admission/ApplicationScreen';
import { ApplicationFormScreen } from '../../screens/admission/form/ApplicationFormScreen';
import { IntakeScreen } from '../../screens/admission/IntakeScreen';
import { ApplicantReviewScreen } from '../../screens/admission/office/ApplicantReviewScreen';
import { ApplicantsScreen } from '../../screens/admission/office/ApplicantsScreen';
import { DecisionScreen } from '../../screens/admission/office/DecisionScreen';
import { EnrolmentScreen } from '../../screens/admission/office/EnrolmentScreen';
import { PeriodFormScreen } from '../../screens/admission/office/PeriodFormScreen';
import { PeriodsScreen } from '../../screens/admission/office/PeriodsScreen';
import { DonateScreen } from '../../screens/donations/DonateScreen';
import { DonationProgramFormScreen } from '../../screens/donations/DonationProgramFormScreen';
import { DonationProgramsScreen } from '../../screens/donations/DonationProgramsScreen';
import { DonationsScreen } from '../../screens/donations/DonationsScreen';
import { DonorsScreen } from '../../screens/donations/DonorsScreen';
import { IdentitiesWaitingCard, IdentityQueueScreen } from '../../screens/identity/IdentityQueueScreen';
import { IdentityReviewScreen } from '../../screens/identity/IdentityReviewScreen';
import { IdentityScreen } from '../../screens/identity/IdentityScreen';
import type { RouteTable } from '../route';

const applying = { feature: 'admission' } as const;
const selecting = { ...applying, roles: ['admin'] } as const;
const giving = { feature: 'donations' } as const;
const organising = { ...giving, roles: ['admin'] } as const;

export const admissionRoutes = {
  Identity: { screen: IdentityScreen, path: 'identity' },
  IdentityQueue: {
    screen: IdentityQueueScreen,
    path: 'identity-claims',
    roles: ['admin'],
    tool: { group: 'families', label: 'identity.queue', icon: IdCardIcon, order: 210 },
    homeCard: { component: IdentitiesWaitingCard, order: -80 },
  },
  IdentityReview: { screen: IdentityReviewScreen, roles: ['admin'] },

  Admission: {
    screen: IntakeScreen,
    path: 'admission',
    ...applying,
    tile: { label: 'admission.title', icon: ClipboardPenIcon, order: 40 },
  },
  ApplicationForm: { screen: ApplicationFormScreen, path: 'admission/form/:id?', ...applying },
  Application: { screen: ApplicationScreen, path: 'applications/:id', ...applying },
  AdmissionPeriods: {
    screen: PeriodsScreen,
    path: 'admission/periods',
    ...selecting,
    tool: { group: 'families', label: 'selection.title', icon: ClipboardPenIcon, order: 220 },
  },
  AdmissionPeriodForm: { screen: PeriodFormScreen, ...selecting },
  Applicants: { screen: ApplicantsScreen, path: 'admission/periods/:periodId', ...selecting },
  ApplicantReview: { screen: ApplicantReviewScreen, path: 'applications/:id/review', ...selecting },
  AdmissionDecision: { screen: DecisionScreen, ...selecting },
  Enrolment: { screen: EnrolmentScreen, ...selecting },

  Donations: {
    screen: DonationsScreen,
    path: 'donations',
    ...giving,
    tile: { label: 'donations.title', icon: HandHeartIcon, order: 30 },
  },
  Donate: { screen: DonateScreen, path: 'donations/:id', ...giving },
  DonationPrograms: {
    screen: DonationProgramsScreen,
    path: 'donation-programs',
    ...organising,
    tool: { group: 'families', label: 'donations.programs', icon: HandHeartIcon, order: 230 },
  },
  Donors: { screen: DonorsScreen, path: 'donation-programs/:id', ...organising },
  DonationProgramForm: { screen: DonationProgramFormScreen, ...organising },
} satisfies RouteTable;
