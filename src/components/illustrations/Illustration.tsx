import React from 'react';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../themes';
import {
  AppointmentsScene,
  CardScene,
  DeclarationsScene,
  DependentsScene,
  FeesScene,
  NotificationsScene,
  RestrictedAreaScene,
  StatementScene,
} from './member-scenes';
import {
  BenefitsScene,
  MailScene,
  MapScene,
  NewsScene,
  PrivacyScene,
  TourScene,
} from './public-scenes';
import {
  ErrorScene,
  NoResultsScene,
  OfflineScene,
  SuccessScene,
} from './status-scenes';

const scenes = {
  card: CardScene,
  restrictedArea: RestrictedAreaScene,
  appointments: AppointmentsScene,
  declarations: DeclarationsScene,
  fees: FeesScene,
  statement: StatementScene,
  dependents: DependentsScene,
  notifications: NotificationsScene,
  news: NewsScene,
  benefits: BenefitsScene,
  tour: TourScene,
  map: MapScene,
  mail: MailScene,
  privacy: PrivacyScene,
  noResults: NoResultsScene,
  offline: OfflineScene,
  error: ErrorScene,
  success: SuccessScene,
};

export type IllustrationName = keyof typeof scenes;

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
}

function Illustration({
  name,
  size = 160,
}: IllustrationProps): React.JSX.Element {
  const { colors, scheme } = useTheme();
  const Scene = scenes[name];

  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 160 160"
      color={scheme === 'dark' ? colors.leaf : colors.brand}
    >
      <Circle cx={80} cy={80} r={80} fill={colors.successTint} />
      <Scene />
    </Svg>
  );
}

export default Illustration;
