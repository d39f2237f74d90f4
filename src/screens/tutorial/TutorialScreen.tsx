import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo, PillButton, ScreenLayout, TextLink } from '../../components';
import { useStackNavigation } from '../../hooks';
import { usePlatform } from '../../platform';
import { settingsChanged, useStoreDispatch } from '../../redux';
import { sizes, spacing } from '../../themes';
import PageDots from './PageDots';
import TutorialCard, { TUTORIAL_TOPICS } from './TutorialCard';

function TutorialScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { Pager } = usePlatform();
  const dispatch = useStoreDispatch();
  const navigation = useStackNavigation();
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === TUTORIAL_TOPICS.length - 1;

  // On first launch the setting removes this route, which leaves Home. A replay goes back.
  function finishTutorial(): void {
    dispatch(settingsChanged({ tutorialSeen: true }));
    if (navigation.canGoBack()) {
      navigation.goBack();
    }
  }

  return (
    <ScreenLayout
      scrollable={false}
      header={
        <View style={styles.header}>
          <Logo size={36} />
          {!isLastPage && (
            <TextLink label={t('tutorial.skip')} onPress={finishTutorial} />
          )}
        </View>
      }
      footer={
        <PillButton
          label={t(isLastPage ? 'tutorial.done' : 'tutorial.next')}
          onPress={
            isLastPage ? finishTutorial : () => setPageIndex(pageIndex + 1)
          }
        />
      }
    >
      <Pager
        pageIndex={pageIndex}
        onPageChange={setPageIndex}
        style={styles.pager}
      >
        {TUTORIAL_TOPICS.map(topic => (
          <TutorialCard key={topic} topic={topic} />
        ))}
      </Pager>
      <PageDots pageIndex={pageIndex} pageCount={TUTORIAL_TOPICS.length} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.header,
    paddingHorizontal: spacing.gutter,
  },
  pager: { flex: 1 },
});

export default TutorialScreen;
