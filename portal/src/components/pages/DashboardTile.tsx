import {
  Card,
  CardActionArea,
  Skeleton,
  Stack,
  Typography,
} from '@mui/material';
import { ChevronRight, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { LinkBase, useGetList } from 'react-admin';
import { LIST_META } from '../../api/data-provider';
import { formatCount } from '../../utils/formats';
import { getFilteredListPath, SCROLL_TO_TOP } from '../../utils/paths';
import { IconDisc } from '../feedback/IconDisc';
import type { Tone } from '../feedback/tones';

interface TileAppearance {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
}

interface DashboardTileProps extends TileAppearance {
  /** Undefined while loading. */
  value: string | undefined;
  to: string;
}

export function DashboardTile({
  label,
  icon,
  tone,
  value,
  to,
}: DashboardTileProps): ReactElement {
  return (
    <Card>
      <CardActionArea
        component={LinkBase}
        to={to}
        state={SCROLL_TO_TOP}
        sx={{
          height: '100%',
          p: 2,
          '&.Mui-focusVisible': { outlineOffset: -2 },
        }}
      >
        <Stack
          direction="row"
          alignItems="center"
          justifyContent="space-between"
          color="text.secondary"
        >
          <IconDisc icon={icon} tone={value === '0' ? 'neutral' : tone} />
          <ChevronRight size={20} />
        </Stack>
        <Typography variant="h1" component="p" mt={1.5}>
          {value ?? <Skeleton width={64} />}
        </Typography>
        <Typography color="textSecondary">{label}</Typography>
      </CardActionArea>
    </Card>
  );
}

interface ListCountTileProps extends TileAppearance {
  resource: string;
  filter: Record<string, unknown>;
}

/** Shows the total of a filtered list and opens that list. */
export function ListCountTile({
  resource,
  filter,
  ...appearance
}: ListCountTileProps): ReactElement {
  const { total, isError } = useGetList(resource, {
    filter,
    meta: LIST_META,
    pagination: { page: 1, perPage: 1 },
  });
  const count = total === undefined ? undefined : formatCount(total);
  return (
    <DashboardTile
      {...appearance}
      value={isError ? '—' : count}
      to={getFilteredListPath(resource, filter)}
    />
  );
}
