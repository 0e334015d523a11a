import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import CalendarScreen from '../screens/calendar/CalendarScreen';
import EventChoiceScreen from '../screens/calendar/EventChoiceScreen';
import EventDetailScreen from '../screens/calendar/EventDetailScreen';
import EventEditorScreen from '../screens/calendar/EventEditorScreen';
import FindTimeScreen from '../screens/calendar/FindTimeScreen';
import AddCalendarLinkScreen from '../screens/calendarSources/AddCalendarLinkScreen';
import CalendarOptionsScreen from '../screens/calendarSources/CalendarOptionsScreen';
import CalendarSourcesScreen from '../screens/calendarSources/CalendarSourcesScreen';
import CardDetailScreen from '../screens/cards/CardDetailScreen';
import CardEditorScreen from '../screens/cards/CardEditorScreen';
import CardsScreen from '../screens/cards/CardsScreen';
import { ScreenBoundary } from '../screens/frame/ScreenBoundary';
import HomeScreen from '../screens/home/HomeScreen';
import HistoryEntryScreen from '../screens/maintenance/HistoryEntryScreen';
import MaintenanceIdeasScreen from '../screens/maintenance/MaintenanceIdeasScreen';
import MaintenanceScreen from '../screens/maintenance/MaintenanceScreen';
import TaskHistoryScreen from '../screens/maintenance/TaskHistoryScreen';
import HouseholdSettingsScreen from '../screens/members/HouseholdSettingsScreen';
import InviteScreen from '../screens/members/InviteScreen';
import MemberDetailsScreen from '../screens/members/MemberDetailsScreen';
import MemberEditorScreen from '../screens/members/MemberEditorScreen';
import MembersScreen from '../screens/members/MembersScreen';
import AppearanceScreen from '../screens/more/AppearanceScreen';
import LanguageScreen from '../screens/more/LanguageScreen';
import MoreScreen from '../screens/more/MoreScreen';
import InboxScreen from '../screens/notifications/InboxScreen';
import NotificationSettingsScreen from '../screens/notifications/NotificationSettingsScreen';
import PremiumScreen from '../screens/plan/PremiumScreen';
import SubscriptionScreen from '../screens/plan/SubscriptionScreen';
import DeleteAccountScreen from '../screens/privacy/DeleteAccountScreen';
import DeleteHouseholdScreen from '../screens/privacy/DeleteHouseholdScreen';
import ExportHouseholdScreen from '../screens/privacy/ExportHouseholdScreen';
import PrivacyNoticeScreen from '../screens/privacy/PrivacyNoticeScreen';
import PrivacyScreen from '../screens/privacy/PrivacyScreen';
import NewRecipeScreen from '../screens/recipes/NewRecipeScreen';
import RecipeEditorScreen from '../screens/recipes/RecipeEditorScreen';
import RecipeImportScreen from '../screens/recipes/RecipeImportScreen';
import RecipeScreen from '../screens/recipes/RecipeScreen';
import RecipesScreen from '../screens/recipes/RecipesScreen';
import AisleEditorScreen from '../screens/shopping/AisleEditorScreen';
import AisleOrderScreen from '../screens/shopping/AisleOrderScreen';
import ItemEditorScreen from '../screens/shopping/ItemEditorScreen';
import ShoppingScreen from '../screens/shopping/ShoppingScreen';
import ActivityScreen from '../screens/tasks/ActivityScreen';
import HandOverScreen from '../screens/tasks/HandOverScreen';
import MemberDayScreen from '../screens/tasks/MemberDayScreen';
import SnoozeScreen from '../screens/tasks/SnoozeScreen';
import TaskEditorScreen from '../screens/tasks/TaskEditorScreen';
import TasksScreen from '../screens/tasks/TasksScreen';
import { PAGE_OPTIONS, SHEET_OPTIONS } from './screenOptions';
import { TabBar } from './TabBar';

function renderScreenLayout({ children }: { children: ReactElement }) {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}

const tabNavigator = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screenLayout: renderScreenLayout,
  screens: {
    Home: HomeScreen,
    Tasks: TasksScreen,
    Calendar: CalendarScreen,
    Shopping: ShoppingScreen,
    Recipes: RecipesScreen,
    More: MoreScreen,
  },
});

/** Every route. A route's parameters are typed by its screen's `StaticScreenProps`. */
export const rootStack = createStackNavigator({
  screenOptions: PAGE_OPTIONS,
  screenLayout: renderScreenLayout,
  screens: {
    Tabs: tabNavigator,
    AisleOrder: AisleOrderScreen,
    Activity: ActivityScreen,
    CalendarSources: CalendarSourcesScreen,
    CardDetail: CardDetailScreen,
    Cards: CardsScreen,
    FindTime: FindTimeScreen,
    Inbox: InboxScreen,
    Maintenance: MaintenanceScreen,
    MaintenanceIdeas: MaintenanceIdeasScreen,
    MemberDay: MemberDayScreen,
    Members: MembersScreen,
    NotificationSettings: NotificationSettingsScreen,
    Privacy: PrivacyScreen,
    PrivacyNotice: PrivacyNoticeScreen,
    Recipe: RecipeScreen,
    Subscription: SubscriptionScreen,
    TaskHistory: TaskHistoryScreen,
  },
  groups: {
    Sheets: {
      screenOptions: SHEET_OPTIONS,
      screens: {
        AisleEditor: AisleEditorScreen,
        AddCalendarLink: AddCalendarLinkScreen,
        Appearance: AppearanceScreen,
        CalendarOptions: CalendarOptionsScreen,
        CardEditor: CardEditorScreen,
        EventChoice: EventChoiceScreen,
        EventDetail: EventDetailScreen,
        EventEditor: EventEditorScreen,
        DeleteAccount: DeleteAccountScreen,
        DeleteHousehold: DeleteHouseholdScreen,
        ExportHousehold: ExportHouseholdScreen,
        HandOver: HandOverScreen,
        HistoryEntry: HistoryEntryScreen,
        HouseholdSettings: HouseholdSettingsScreen,
        Invite: InviteScreen,
        ItemEditor: ItemEditorScreen,
        Language: LanguageScreen,
        MemberDetails: MemberDetailsScreen,
        MemberEditor: MemberEditorScreen,
        NewRecipe: NewRecipeScreen,
        Premium: PremiumScreen,
        RecipeEditor: RecipeEditorScreen,
        RecipeImport: RecipeImportScreen,
        Snooze: SnoozeScreen,
        TaskEditor: TaskEditorScreen,
      },
    },
  },
});

type RootStack = typeof rootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type useNavigation
  interface RootNavigator extends RootStack {}
}
