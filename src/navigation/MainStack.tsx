import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';

import { useIsSignedIn } from '../hooks';
import AboutScreen from '../screens/about/AboutScreen';
import UnionPagePdfScreen from '../screens/about/UnionPagePdfScreen';
import UnionPageScreen from '../screens/about/UnionPageScreen';
import BecomeMemberScreen from '../screens/application/BecomeMemberScreen';
import AppointmentScreen from '../screens/appointments/AppointmentScreen';
import AppointmentsScreen from '../screens/appointments/AppointmentsScreen';
import AccessCodeScreen from '../screens/auth/AccessCodeScreen';
import NewPasswordScreen from '../screens/auth/NewPasswordScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import BenefitScreen from '../screens/benefits/BenefitScreen';
import BookingScreen from '../screens/booking/BookingScreen';
import BookingSuccessScreen from '../screens/booking/BookingSuccessScreen';
import MembershipCardScreen from '../screens/card/MembershipCardScreen';
import DeclarationDetailScreen from '../screens/declarations/DeclarationDetailScreen';
import DeclarationPdfScreen from '../screens/declarations/DeclarationPdfScreen';
import DeclarationsScreen from '../screens/declarations/DeclarationsScreen';
import NewDeclarationScreen from '../screens/declarations/NewDeclarationScreen';
import DependentFormScreen from '../screens/dependents/DependentFormScreen';
import DependentsScreen from '../screens/dependents/DependentsScreen';
import FeesScreen from '../screens/fees/FeesScreen';
import PaymentSlipScreen from '../screens/fees/PaymentSlipScreen';
import SlipCheckScreen from '../screens/fees/SlipCheckScreen';
import SlipPdfScreen from '../screens/fees/SlipPdfScreen';
import StatementScreen from '../screens/fees/StatementScreen';
import LocationsScreen from '../screens/locations/LocationsScreen';
import RestrictedAreaScreen from '../screens/menus/RestrictedAreaScreen';
import NewsArticleScreen from '../screens/news/NewsArticleScreen';
import NewsGalleryScreen from '../screens/news/NewsGalleryScreen';
import InboxScreen from '../screens/notifications/InboxScreen';
import NotifiedAppointmentScreen from '../screens/notifications/NotifiedAppointmentScreen';
import AccountDeletionScreen from '../screens/privacy/AccountDeletionScreen';
import DataExportScreen from '../screens/privacy/DataExportScreen';
import CardPhotoScreen from '../screens/profile/CardPhotoScreen';
import MyDataScreen from '../screens/profile/MyDataScreen';
import ReplacePasswordScreen from '../screens/profile/ReplacePasswordScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TourListScreen from '../screens/tour/TourListScreen';
import TourViewerScreen from '../screens/tour/TourViewerScreen';
import TutorialScreen from '../screens/tutorial/TutorialScreen';
import { useIsTutorialPending } from '../screens/tutorial/use-is-tutorial-pending';
import { MainTabs } from './MainTabs';
import MemberGate from './MemberGate';

export const MainStack = createNativeStackNavigator({
  // iOS 26 would otherwise go back on a drag across the map, the tour or a pager.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  groups: {
    // The first available screen is the initial one.
    FirstLaunch: {
      if: useIsTutorialPending,
      screens: { Tutorial: TutorialScreen },
    },
    Public: {
      screens: {
        Tabs: MainTabs,
        About: AboutScreen,
        AccessCode: AccessCodeScreen,
        BecomeMember: BecomeMemberScreen,
        Benefit: BenefitScreen,
        Locations: LocationsScreen,
        Inbox: InboxScreen,
        NewPassword: NewPasswordScreen,
        NewsArticle: NewsArticleScreen,
        NewsGallery: NewsGalleryScreen,
        Settings: SettingsScreen,
        SignIn: SignInScreen,
        TourList: TourListScreen,
        TourViewer: TourViewerScreen,
        TutorialReplay: TutorialScreen,
        UnionPage: UnionPageScreen,
        UnionPagePdf: UnionPagePdfScreen,
      },
    },
    Restricted: {
      screenLayout: ({ children }) => <MemberGate>{children}</MemberGate>,
      screens: {
        AccountDeletion: AccountDeletionScreen,
        Appointments: AppointmentsScreen,
        Booking: BookingScreen,
        CardPhoto: CardPhotoScreen,
        DataExport: DataExportScreen,
        DeclarationDetail: DeclarationDetailScreen,
        DeclarationPdf: DeclarationPdfScreen,
        Declarations: DeclarationsScreen,
        Dependents: DependentsScreen,
        MembershipCard: MembershipCardScreen,
        MyData: MyDataScreen,
        NewDeclaration: NewDeclarationScreen,
        NotifiedAppointment: NotifiedAppointmentScreen,
        ReplacePassword: ReplacePasswordScreen,
        RestrictedArea: RestrictedAreaScreen,
        Fees: FeesScreen,
        PaymentSlip: PaymentSlipScreen,
        SlipCheck: SlipCheckScreen,
        SlipPdf: SlipPdfScreen,
        Statement: StatementScreen,
      },
    },
    // Their params hold a member's records, so they close when the session ends.
    MemberRecords: {
      if: useIsSignedIn,
      screens: {
        Appointment: AppointmentScreen,
        BookingSuccess: BookingSuccessScreen,
        DependentForm: DependentFormScreen,
      },
    },
  },
});

type MainStackType = typeof MainStack;

export type MainStackParamList = StaticParamList<MainStackType>;

declare module '@react-navigation/core' {
  interface RootNavigator extends MainStackType {}
}
