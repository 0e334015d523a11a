import { useTranslation } from 'react-i18next';

import { ScrollBody } from '../../components/ScrollBody';
import { UpcomingEvents } from '../calendar/UpcomingEvents';
import { Screen } from '../frame/Screen';
import { ShoppingSummary } from '../shopping/ShoppingSummary';
import { ReminderQuestionCard } from '../notifications/ReminderQuestionCard';
import { FirstSteps } from './FirstSteps';
import { HomeHero } from './HomeHero';
import { MyDay } from './MyDay';

export default function HomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen emoji="🏠" title={t('home.title')}>
      <ScrollBody>
        <HomeHero />
        <ReminderQuestionCard />
        <MyDay />
        <FirstSteps />
        <UpcomingEvents />
        <ShoppingSummary />
      </ScrollBody>
    </Screen>
  );
}
