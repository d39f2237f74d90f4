import { Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  FilterLiveForm,
  ListContextProvider,
  useListContext,
  useLocation,
} from 'react-admin';

/** Inputs that filter the enclosing list as the person types. */
export function ListFilters({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const list = useListContext();
  const { pathname } = useLocation();

  // The list stays mounted while the next page renders, and a debounced filter would navigate back to it.
  const setFilters: typeof list.setFilters = (...filterArguments) => {
    if (window.location.hash.split('?')[0] === `#${pathname}`) {
      list.setFilters(...filterArguments);
    }
  };

  return (
    <ListContextProvider value={{ ...list, setFilters }}>
      <FilterLiveForm debounce={250}>
        <Stack
          role="search"
          direction="row"
          alignItems="flex-end"
          flexWrap="wrap"
          gap={1.5}
          mb={2}
          sx={{
            '& > *': { flex: '1 1 150px', maxWidth: { sm: 200 } },
            '& > .search-filter': { flex: '4 1 240px', maxWidth: 'none' },
            '& .MuiFormHelperText-root': { display: 'none' },
          }}
        >
          {children}
        </Stack>
      </FilterLiveForm>
    </ListContextProvider>
  );
}
