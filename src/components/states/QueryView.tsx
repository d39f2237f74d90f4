import React from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOffline } from '../../hooks/use-is-offline';
import { useRefetchQueries } from '../../hooks/use-refetch-queries';
import { isNotFound } from '../../services/api/api-error';
import { translateError } from '../../services/api/error-messages';
import Banner from '../feedback/Banner';
import SkeletonList from '../feedback/SkeletonList';
import StateView from '../feedback/StateView';

/** The part of a query hook's result that determines the state. */
interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isError: boolean;
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => React.ReactNode;
  skeleton?: React.ReactNode;
  isEmpty?: (data: Data) => boolean;
  /** Shown when `isEmpty` returns true, usually a StateView. */
  empty?: React.ReactNode;
  /** Replaces the title that shows offline without a saved copy. */
  offlineTitle?: string;
  /** Styles the banner above a copy that failed to refresh, such as margins above a FlatList. */
  bannerStyle?: StyleProp<ViewStyle>;
  /** Omits that banner, for content that marks a saved copy itself. */
  hideRefreshError?: boolean;
}

/** Renders a query's data, fresh or saved, or else its loading, empty, offline or error state. */
function QueryView<Data>({
  query,
  children,
  skeleton = <SkeletonList />,
  isEmpty,
  empty,
  offlineTitle,
  bannerStyle,
  hideRefreshError = false,
}: QueryViewProps<Data>): React.ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { currentData, error, isError } = query;
  // The screen's other queries, such as a list's categories, have usually failed too.
  const refetchQueries = useRefetchQueries();
  const retryAction = { label: t('common.retry'), onPress: refetchQueries };

  if (isError && isNotFound(error)) {
    return <StateView illustration="noResults" title={translateError(error)} />;
  }
  if (currentData !== undefined) {
    return (
      <>
        {isError && !isOffline && !hideRefreshError && (
          <Banner
            tone="warning"
            message={t('states.refreshFailed')}
            action={retryAction}
            style={bannerStyle}
          />
        )}
        {isEmpty?.(currentData) ? empty : children(currentData)}
      </>
    );
  }
  if (!isError) {
    return skeleton;
  }
  return isOffline ? (
    <StateView
      illustration="offline"
      title={offlineTitle ?? t('states.notSavedTitle')}
      message={t('states.notSavedMessage')}
      action={retryAction}
    />
  ) : (
    <StateView
      illustration="error"
      title={t('states.loadFailed')}
      message={translateError(error)}
      action={retryAction}
    />
  );
}

export default QueryView;
