import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow, IconButton, SearchField, TabTitle } from '../../components';
import type { CategoryChip } from '../../services/api';
import { spacing } from '../../themes';
import type { ListFilter } from './use-list-filter';

interface FilterHeaderProps {
  title: string;
  searchLabel: string;
  allCategoriesLabel: string;
  categories?: CategoryChip[];
  filter: ListFilter;
}

/** A tab's title, with a search field that opens on demand and the category chips. */
function FilterHeader({
  title,
  searchLabel,
  allCategoriesLabel,
  categories = [],
  filter,
}: FilterHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const { searchText, setSearchText } = filter;
  const isSearchOpen = searchText !== null;
  const options = [
    { value: '', label: allCategoriesLabel },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
      <TabTitle
        title={title}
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
            placeholder={searchLabel}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        <ChipRow
          options={options}
          value={filter.categoryId}
          onChange={filter.setCategoryId}
        />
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
