import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import React from 'react';

import BenefitListScreen from '../screens/benefits/BenefitListScreen';
import HomeFeedScreen from '../screens/home/HomeFeedScreen';
import MoreScreen from '../screens/menus/MoreScreen';
import ServicesScreen from '../screens/menus/ServicesScreen';
import NewsFeedScreen from '../screens/news/NewsFeedScreen';
import TabDock from './TabDock';

/** A tab also needs its icon in TabButton and its label in the `tabs` translations. */
export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: props => <TabDock {...props} />,
  screens: {
    Home: HomeFeedScreen,
    News: NewsFeedScreen,
    Benefits: BenefitListScreen,
    Services: ServicesScreen,
    More: MoreScreen,
  },
});
