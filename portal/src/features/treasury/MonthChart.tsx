import { useTheme } from '@mui/material';
import type { ReactElement } from 'react';
import {
  Bar,
  BarChart,
  CartesianGrid,
  Legend,
  Tooltip,
  XAxis,
  YAxis,
} from 'recharts';
import type { Schemas } from '../../api/client';
import { toUnionTime } from '../../utils/dates';
import { formatMoney } from '../../utils/formats';

const axisFormat = new Intl.NumberFormat('pt-BR', { notation: 'compact' });

const SERIES = [
  { field: 'billedAmount', name: 'Emitido', color: 'sky' },
  { field: 'receivedAmount', name: 'Recebido', color: 'accent' },
  { field: 'overdueAmount', name: 'Vencido', color: 'coral' },
] as const;

interface MonthChartProps {
  months: Schemas['MonthTotals'][];
}

export default function MonthChart({ months }: MonthChartProps): ReactElement {
  const { tokens } = useTheme().palette;
  const axisStyle = {
    axisLine: false,
    tickLine: false,
    tick: { fill: tokens.textMuted, fontSize: 12 },
  };
  // Numbers only size the bars; totals are never computed from them.
  const points = months.map(month => ({
    label: toUnionTime(month.referenceMonth).format('MMM/YY'),
    ...Object.fromEntries(
      SERIES.map(({ field }) => [field, Number(month[field])]),
    ),
  }));

  return (
    <BarChart responsive data={points} barGap={2} width="100%" height={300}>
      <CartesianGrid vertical={false} stroke={tokens.border} />
      <XAxis dataKey="label" {...axisStyle} />
      <YAxis tickFormatter={axisFormat.format} {...axisStyle} />
      <Tooltip
        formatter={value => formatMoney(Number(value).toFixed(2))}
        cursor={{ fill: tokens.surface }}
        itemStyle={{ color: tokens.text }}
        contentStyle={{
          background: tokens.card,
          borderColor: tokens.border,
          borderRadius: 12,
        }}
      />
      <Legend
        iconType="circle"
        itemSorter={null}
        labelStyle={{ color: tokens.text }}
      />
      {SERIES.map(({ field, name, color }) => (
        <Bar
          key={field}
          dataKey={field}
          name={name}
          fill={tokens[color]}
          radius={[4, 4, 0, 0]}
          isAnimationActive={false}
        />
      ))}
    </BarChart>
  );
}
