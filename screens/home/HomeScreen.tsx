import { ScrollBody } from '../../components/ScrollBody';
import { UpcomingEvents } from '../calendar/UpcomingEvents';
import { ScreenFrame } from '../frame/ScreenFrame';
import { ReminderQuestionCard } from '../notifications/ReminderQuestionCard';
import { ShoppingSummary } from '../shopping/ShoppingSummary';
import { FirstSteps } from './FirstSteps';
import { Greeting } from './Greeting';
import { MemberDays } from './MemberDays';
import { MyDay } from './MyDay';

export default function HomeScreen() {
  return (
    <ScreenFrame>
      <ScrollBody>
        <Greeting />
        <MyDay />
        <ReminderQuestionCard />
        <FirstSteps />
        <UpcomingEvents />
        <ShoppingSummary />
        <MemberDays />
      </ScrollBody>
    </ScreenFrame>
  );
}
