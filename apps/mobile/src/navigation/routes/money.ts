import { studentGrants } from '@pesantren/contract';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import HistoryIcon from 'lucide-react-native/icons/history';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { BillingScreen } from '../../screens/money/billing/BillingScreen';
import { DestinationsScreen } from '../../screens/money/billing/DestinationsScreen';
import { TuitionRateScreen, TuitionRatesScreen } from '../../screens/money/billing/TuitionRateScreens';
import { ArrearsScreen } from '../../screens/money/desk/ArrearsScreen';
import { CounterScreen, StudentMoneyScreen } from '../../screens/money/desk/CounterScreens';
import { DeskPaymentsScreen } from '../../screens/money/desk/DeskPaymentsScreen';
import { DeskQueueCard } from '../../screens/money/desk/DeskQueueCard';
import { DeskWithdrawalsScreen } from '../../screens/money/desk/DeskWithdrawalsScreen';
import { FinanceTotalsScreen } from '../../screens/money/desk/FinanceTotalsScreen';
import { BillsScreen } from '../../screens/money/family/BillsScreen';
import { DepositScreen } from '../../screens/money/family/DepositScreen';
import { BalanceFigures, OwedFigure } from '../../screens/money/family/HomeFigures';
import { PaymentHistoryScreen } from '../../screens/money/family/PaymentHistoryScreen';
import { PayScreen } from '../../screens/money/family/PayScreen';
import { WalletScreen } from '../../screens/money/family/WalletScreen';
import { WithdrawalsScreen } from '../../screens/money/family/WithdrawalsScreen';
import { PaymentScreen } from '../../screens/money/PaymentScreen';
import type { RouteTable } from '../route';

const desk = { roles: ['finance'] } as const;
const billing = { roles: ['admin'], feature: 'bills' } as const;
const group = 'finance';

export const moneyRoutes = {
  Wallet: {
    screen: WalletScreen,
    path: 'wallet/:account?',
    feature: 'wallet',
    needsStudent: true,
    tab: { label: 'money.wallet', icon: WalletIcon, order: 20 },
    studentFigures: { component: BalanceFigures, order: 10 },
  },
  Deposit: { screen: DepositScreen, ...studentGrants.fundAccounts },
  Withdrawals: {
    screen: WithdrawalsScreen,
    path: 'withdrawals/:studentId',
    ...studentGrants.requestWithdrawal,
  },
  Bills: {
    screen: BillsScreen,
    path: 'bills',
    feature: 'bills',
    needsStudent: true,
    tile: { label: 'money.bills', icon: ReceiptTextIcon, order: 20 },
    studentFigures: { component: OwedFigure, order: 20 },
  },
  Pay: { screen: PayScreen },
  Payment: { screen: PaymentScreen, path: 'payments/:id' },
  PaymentHistory: {
    screen: PaymentHistoryScreen,
    path: 'payments',
    tile: { label: 'money.history', icon: HistoryIcon, order: 45 },
  },

  DeskPayments: {
    screen: DeskPaymentsScreen,
    path: 'finance/payments',
    ...desk,
    tool: { group, label: 'finance.payments', icon: ReceiptTextIcon, order: 300 },
    homeCard: { component: DeskQueueCard, order: -70 },
  },
  DeskWithdrawals: {
    screen: DeskWithdrawalsScreen,
    path: 'finance/withdrawals',
    ...desk,
    feature: 'wallet',
    tool: { group, label: 'money.requests', icon: BanknoteIcon, order: 310 },
  },
  Counter: {
    screen: CounterScreen,
    path: 'finance/students',
    ...desk,
    tool: { group, label: 'finance.counter', icon: WalletIcon, order: 320 },
  },
  StudentMoney: { screen: StudentMoneyScreen, ...desk },
  Arrears: {
    screen: ArrearsScreen,
    path: 'finance/arrears',
    ...desk,
    feature: 'bills',
    tool: { group, label: 'finance.arrears', icon: CalendarClockIcon, order: 340 },
  },
  FinanceTotals: {
    screen: FinanceTotalsScreen,
    path: 'finance/totals',
    ...desk,
    tool: { group, label: 'finance.totals', icon: FileSpreadsheetIcon, order: 350 },
  },

  Billing: {
    screen: BillingScreen,
    path: 'finance/billing',
    ...billing,
    tool: { group, label: 'finance.billing', icon: CalendarPlusIcon, order: 330 },
  },
  TuitionRates: { screen: TuitionRatesScreen, path: 'finance/rates', ...billing },
  TuitionRate: { screen: TuitionRateScreen, ...billing },
  Destinations: {
    screen: DestinationsScreen,
    path: 'finance/destinations',
    roles: ['admin'],
    tool: { group, label: 'finance.destinations', icon: LandmarkIcon, order: 360 },
  },
} satisfies RouteTable;
