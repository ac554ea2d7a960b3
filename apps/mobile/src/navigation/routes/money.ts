import { studentGrants } from '@pesantren/contract';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import HistoryIcon from 'lucide-react-native/icons/history';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { DeskQueueCard } from '../../screens/money/desk/DeskQueueCard';
import { BalanceFigures, OwedFigure } from '../../screens/money/family/HomeFigures';
import { moneyScreen } from '../chunks';
import type { RouteTable } from '../route';

const desk = { roles: ['finance'] } as const;
const billing = { roles: ['admin'], feature: 'bills' } as const;
const group = 'finance';

export const moneyRoutes = {
  Wallet: {
    screen: moneyScreen('WalletScreen'),
    path: 'wallet/:account?',
    feature: 'wallet',
    needsStudent: true,
    tab: { label: 'money.wallet', icon: WalletIcon, order: 20 },
    studentFigures: { component: BalanceFigures, order: 10 },
  },
  Deposit: { screen: moneyScreen('DepositScreen'), ...studentGrants.fundAccounts },
  Withdrawals: {
    screen: moneyScreen('WithdrawalsScreen'),
    path: 'withdrawals/:studentId',
    ...studentGrants.requestWithdrawal,
  },
  Bills: {
    screen: moneyScreen('BillsScreen'),
    path: 'bills',
    feature: 'bills',
    needsStudent: true,
    tile: { label: 'money.bills', icon: ReceiptTextIcon, order: 20 },
    studentFigures: { component: OwedFigure, order: 20 },
  },
  Pay: { screen: moneyScreen('PayScreen') },
  Payment: { screen: moneyScreen('PaymentScreen'), path: 'payments/:id' },
  PaymentHistory: {
    screen: moneyScreen('PaymentHistoryScreen'),
    path: 'payments',
    tile: { label: 'money.history', icon: HistoryIcon, order: 45 },
  },

  DeskPayments: {
    screen: moneyScreen('DeskPaymentsScreen'),
    path: 'finance/payments',
    ...desk,
    tool: { group, label: 'finance.payments', icon: ReceiptTextIcon, order: 300 },
    homeCard: { component: DeskQueueCard, order: -70 },
  },
  DeskWithdrawals: {
    screen: moneyScreen('DeskWithdrawalsScreen'),
    path: 'finance/withdrawals',
    ...desk,
    feature: 'wallet',
    tool: { group, label: 'money.requests', icon: BanknoteIcon, order: 310 },
  },
  Counter: {
    screen: moneyScreen('CounterScreen'),
    path: 'finance/students',
    ...desk,
    tool: { group, label: 'finance.counter', icon: WalletIcon, order: 320 },
  },
  StudentMoney: { screen: moneyScreen('StudentMoneyScreen'), ...desk },
  Arrears: {
    screen: moneyScreen('ArrearsScreen'),
    path: 'finance/arrears',
    ...desk,
    feature: 'bills',
    tool: { group, label: 'finance.arrears', icon: CalendarClockIcon, order: 340 },
  },
  FinanceTotals: {
    screen: moneyScreen('FinanceTotalsScreen'),
    path: 'finance/totals',
    ...desk,
    tool: { group, label: 'finance.totals', icon: FileSpreadsheetIcon, order: 350 },
  },

  Billing: {
    screen: moneyScreen('BillingScreen'),
    path: 'finance/billing',
    ...billing,
    tool: { group, label: 'finance.billing', icon: CalendarPlusIcon, order: 330 },
  },
  TuitionRates: { screen: moneyScreen('TuitionRatesScreen'), path: 'finance/rates', ...billing },
  TuitionRate: { screen: moneyScreen('TuitionRateScreen'), ...billing },
  Destinations: {
    screen: moneyScreen('DestinationsScreen'),
    path: 'finance/destinations',
    roles: ['admin'],
    tool: { group, label: 'finance.destinations', icon: LandmarkIcon, order: 360 },
  },
} satisfies RouteTable;
