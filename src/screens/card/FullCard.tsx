import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, UnionContactButtons } from '../../components';
import { useHasLargeFont } from '../../hooks';
import type { MembershipCard } from '../../services/api';
import { spacing } from '../../themes';
import AddPhotoButton from '../profile/AddPhotoButton';
import BrandSurface from './BrandSurface';
import CardCodes from './CardCodes';
import CardFootnotes from './CardFootnotes';
import CardIdentity from './CardIdentity';
import { useCardProblems } from './use-card-problems';
import { useMaximumBrightness } from './use-maximum-brightness';

interface FullCardProps {
  card: MembershipCard;
  savedAt?: number;
}

function FullCard({ card, savedAt }: FullCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const problems = useCardProblems(card);
  const isValid = problems.length === 0;
  const hasLargeFont = useHasLargeFont();
  useMaximumBrightness();

  return (
    <>
      {problems.map(problem => (
        <Banner
          key={problem}
          tone="danger"
          title={t(`card.${problem}.title`)}
          message={t(`card.${problem}.message`)}
        />
      ))}
      {!isValid && <UnionContactButtons />}
      <BrandSurface active={isValid} style={styles.card}>
        {/* In a large font the texts would push the QR code off the screen. */}
        {!hasLargeFont && <CardIdentity card={card} />}
        <CardCodes
          qrPayload={card.qrPayload}
          registrationNumber={card.member.registrationNumber}
          isValid={isValid}
        />
        {hasLargeFont && <CardIdentity card={card} />}
      </BrandSurface>
      <CardFootnotes
        utcOffsetMinutes={card.utcOffsetMinutes}
        savedAt={savedAt}
      />
      {isValid && !card.member.photoUrl && <AddPhotoButton />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
});

export default FullCard;
