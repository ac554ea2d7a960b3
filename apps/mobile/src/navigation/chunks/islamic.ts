export { HijriCalendarScreen } from '../../screens/islamic/calendar/HijriCalendarScreen';
export { DevotionFormScreen } from '../../screens/islamic/devotions/DevotionFormScreen';
export { DevotionsScreen } from '../../screens/islamic/devotions/DevotionsScreen';
export { IslamicContentScreen, IslamicScreen } from '../../screens/islamic/IslamicScreen';
export { PrayerScheduleScreen } from '../../screens/islamic/prayer/PrayerScheduleScreen';
export { QiblaScreen } from '../../screens/islamic/prayer/QiblaScreen';
export { SchoolTownScreen } from '../../screens/islamic/prayer/SchoolTownScreen';
export {
  AnswerQuestionScreen,
  QuestionInboxScreen,
} from '../../screens/islamic/questions/QuestionInboxScreen';
export { AskQuestionScreen, QuestionsScreen } from '../../screens/islamic/questions/QuestionsScreen';
export { QuranIndexScreen } from '../../screens/islamic/quran/QuranIndexScreen';
export { QuranReaderScreen } from '../../screens/islamic/quran/QuranReaderScreen';
export { SourcesScreen } from '../../screens/islamic/SourcesScreen';
export { WritingFormScreen } from '../../screens/islamic/writings/WritingFormScreen';
export { WritingScreen } from '../../screens/islamic/writings/WritingScreen';
export { WritingsScreen } from '../../screens/islamic/writings/WritingsScreen';
