import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow, IconButton, SearchField, TabTitle } from '../../components';
import { useListCategoriesQuery } from '../../services/api';
import { spacing } from '../../themes';
import type { ListFilter } from './use-list-filter';

const TEXT_KEYS = {
  news: {
    title: 'tabs.News',
    search: 'news.search',
    all: 'news.allCategories',
  },
  benefit: {
    title: 'tabs.Benefits',
    search: 'benefits.search',
    all: 'benefits.allCategories',
  },
} as const;

interface FilterHeaderProps {
  kind: keyof typeof TEXT_KEYS;
  filter: ListFilter;
}

/** A tab's title, with a search field that opens on demand and the category chips. */
function FilterHeader({ kind, filter }: FilterHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const textKeys = TEXT_KEYS[kind];
  const categories = useListCategoriesQuery({ kind }).currentData?.items ?? [];
  const { searchText, setSearchText } = filter;
  const isSearchOpen = searchText !== null;
  const options = [
    { value: '', label: t(textKeys.all) },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
      <TabTitle
        title={t(textKeys.title)}
        actions={
          <IconButton
            fill="surface"
            icon={isSearchOpen ? X : Search}
            label={t(isSearchOpen ? 'lists.closeSearch' : 'common.search')}
            onPress={() => setSearchText(isSearchOpen ? null : '')}
          />
        }
      />
      <View style={styles.controls}>
        {isSearchOpen && (
          <SearchField
            autoFocus
            placeholder={t(textKeys.search)}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        {categories.length > 0 && (
          <ChipRow
            options={options}
            value={filter.categoryId}
            onChange={filter.setCategoryId}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
});

export default FilterHeader;
