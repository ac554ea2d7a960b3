import { devotionKinds, questionLists, writingKinds } from '@pesantren/contract';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import MoonStarIcon from 'lucide-react-native/icons/moon-star';
import { HijriCalendarScreen } from '../../screens/islamic/calendar/HijriCalendarScreen';
import { DevotionFormScreen } from '../../screens/islamic/devotions/DevotionFormScreen';
import { DevotionsScreen } from '../../screens/islamic/devotions/DevotionsScreen';
import { IslamicContentScreen, IslamicScreen } from '../../screens/islamic/IslamicScreen';
import { NextPrayerCard } from '../../screens/islamic/prayer/NextPrayerCard';
import { PrayerScheduleScreen } from '../../screens/islamic/prayer/PrayerScheduleScreen';
import { QiblaScreen } from '../../screens/islamic/prayer/QiblaScreen';
import { SchoolTownScreen } from '../../screens/islamic/prayer/SchoolTownScreen';
import {
  AnswerQuestionScreen,
  QuestionInboxScreen,
} from '../../screens/islamic/questions/QuestionInboxScreen';
import { AskQuestionScreen, QuestionsScreen } from '../../screens/islamic/questions/QuestionsScreen';
import { QuranIndexScreen } from '../../screens/islamic/quran/QuranIndexScreen';
import { QuranReaderScreen } from '../../screens/islamic/quran/QuranReaderScreen';
import { SourcesScreen } from '../../screens/islamic/SourcesScreen';
import { WritingFormScreen } from '../../screens/islamic/writings/WritingFormScreen';
import { WritingScreen } from '../../screens/islamic/writings/WritingScreen';
import { WritingsScreen } from '../../screens/islamic/writings/WritingsScreen';
import type { RouteTable } from '../route';

const feature = 'islamic';
const forTeachers = { feature, roles: ['teacher'] } as const;
const forAdmins = { feature, roles: ['admin'] } as const;

export const islamicRoutes = {
  Islamic: {
    screen: IslamicScreen,
    path: 'islamic',
    feature,
    tab: { label: 'islamic.tab', icon: MoonStarIcon, order: 40 },
  },
  QuranIndex: { screen: QuranIndexScreen, path: 'quran', feature },
  QuranReader: {
    screen: QuranReaderScreen,
    path: 'quran/:surah/:verse?',
    numbers: ['surah', 'verse', 'toVerse'],
    feature,
  },
  Devotions: {
    screen: DevotionsScreen,
    path: 'islamic/devotions/:kind',
    choices: { kind: devotionKinds },
    feature,
  },
  DevotionForm: { screen: DevotionFormScreen, ...forAdmins },
  PrayerSchedule: {
    screen: PrayerScheduleScreen,
    path: 'islamic/prayer-times',
    feature,
    homeCard: { component: NextPrayerCard, order: -10 },
  },
  SchoolTown: { screen: SchoolTownScreen, path: 'islamic/town', ...forAdmins },
  Qibla: { screen: QiblaScreen, path: 'islamic/qibla', feature },
  HijriCalendar: { screen: HijriCalendarScreen, path: 'islamic/calendar', feature },
  Writings: {
    screen: WritingsScreen,
    path: 'islamic/writings/:kind',
    choices: { kind: writingKinds },
    feature,
  },
  Writing: {
    screen: WritingScreen,
    path: 'islamic/writings/:kind/:id',
    choices: { kind: writingKinds },
    feature,
  },
  WritingForm: { screen: WritingFormScreen, ...forAdmins },
  Questions: {
    screen: QuestionsScreen,
    path: 'islamic/questions/:list?',
    choices: { list: questionLists },
    feature,
  },
  AskQuestion: { screen: AskQuestionScreen, feature },
  QuestionInbox: {
    screen: QuestionInboxScreen,
    path: 'islamic/inbox',
    ...forTeachers,
    tool: { group: 'teaching', label: 'islamic.questions.inbox', icon: MessagesSquareIcon, order: 580 },
  },
  AnswerQuestion: { screen: AnswerQuestionScreen, ...forTeachers },
  IslamicContent: {
    screen: IslamicContentScreen,
    path: 'islamic/content',
    ...forAdmins,
    tool: { group: 'families', label: 'islamic.content', icon: MoonStarIcon, order: 240 },
  },
  IslamicSources: { screen: SourcesScreen, path: 'islamic/sources', feature },
} satisfies RouteTable;
