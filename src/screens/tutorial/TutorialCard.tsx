import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Illustration, ThemedText } from '../../components';
import { spacing } from '../../themes';

/** Each topic names an illustration and a translation. */
export const TUTORIAL_TOPICS = [
  'card',
  'restrictedArea',
  'appointments',
  'news',
] as const;

const MAX_ILLUSTRATION_SIZE = 280;

interface TutorialCardProps {
  topic: (typeof TUTORIAL_TOPICS)[number];
}

function TutorialCard({ topic }: TutorialCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  return (
    <ScrollView contentContainerStyle={styles.card}>
      <Illustration
        name={topic}
        size={Math.min(height / 3, MAX_ILLUSTRATION_SIZE)}
      />
      <ThemedText
        role="heading"
        variant="title"
        centered

        style={styles.title}
      >
        {t(`tutorial.cards.${topic}.title`)}
      </ThemedText>
      <ThemedText color="textMuted" centered style={styles.message}>
        {t(`tutorial.cards.${topic}.message`)}
      </ThemedText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  title: { maxWidth: 280, marginTop: spacing.xl },
  message: { maxWidth: 310 },
});

export default TutorialCard;
