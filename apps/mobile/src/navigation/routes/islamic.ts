import { devotionKinds, questionLists, writingKinds } from '@pesantren/contract';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import MoonStarIcon from 'lucide-react-native/icons/moon-star';
import { NextPrayerCard } from '../../screens/islamic/prayer/NextPrayerCard';
import { islamicScreen } from '../chunks';
import type { RouteTable } from '../route';

const feature = 'islamic';
const forTeachers = { feature, roles: ['teacher'] } as const;
const forAdmins = { feature, roles: ['admin'] } as const;

export const islamicRoutes = {
  Islamic: {
    screen: islamicScreen('IslamicScreen'),
    path: 'islamic',
    feature,
    tab: { label: 'islamic.tab', icon: MoonStarIcon, order: 40 },
  },
  QuranIndex: { screen: islamicScreen('QuranIndexScreen'), path: 'quran', feature },
  QuranReader: {
    screen: islamicScreen('QuranReaderScreen'),
    path: 'quran/:surah/:verse?',
    numbers: ['surah', 'verse', 'toVerse'],
    feature,
  },
  Devotions: {
    screen: islamicScreen('DevotionsScreen'),
    path: 'islamic/devotions/:kind',
    choices: { kind: devotionKinds },
    feature,
  },
  DevotionForm: { screen: islamicScreen('DevotionFormScreen'), ...forAdmins },
  PrayerSchedule: {
    screen: islamicScreen('PrayerScheduleScreen'),
    path: 'islamic/prayer-times',
    feature,
    homeCard: { component: NextPrayerCard, order: -10 },
  },
  SchoolTown: { screen: islamicScreen('SchoolTownScreen'), path: 'islamic/town', ...forAdmins },
  Qibla: { screen: islamicScreen('QiblaScreen'), path: 'islamic/qibla', feature },
  HijriCalendar: { screen: islamicScreen('HijriCalendarScreen'), path: 'islamic/calendar', feature },
  Writings: {
    screen: islamicScreen('WritingsScreen'),
    path: 'islamic/writings/:kind',
    choices: { kind: writingKinds },
    feature,
  },
  Writing: {
    screen: islamicScreen('WritingScreen'),
    path: 'islamic/writings/:kind/:id',
    choices: { kind: writingKinds },
    feature,
  },
  WritingForm: { screen: islamicScreen('WritingFormScreen'), ...forAdmins },
  Questions: {
    screen: islamicScreen('QuestionsScreen'),
    path: 'islamic/questions/:list?',
    choices: { list: questionLists },
    feature,
  },
  AskQuestion: { screen: islamicScreen('AskQuestionScreen'), feature },
  QuestionInbox: {
    screen: islamicScreen('QuestionInboxScreen'),
    path: 'islamic/inbox',
    ...forTeachers,
    tool: { group: 'teaching', label: 'islamic.questions.inbox', icon: MessagesSquareIcon, order: 580 },
  },
  AnswerQuestion: { screen: islamicScreen('AnswerQuestionScreen'), ...forTeachers },
  IslamicContent: {
    screen: islamicScreen('IslamicContentScreen'),
    path: 'islamic/content',
    ...forAdmins,
    tool: { group: 'families', label: 'islamic.content', icon: MoonStarIcon, order: 240 },
  },
  IslamicSources: { screen: islamicScreen('SourcesScreen'), path: 'islamic/sources', feature },
} satisfies RouteTable;
