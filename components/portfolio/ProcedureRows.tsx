import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, ProgressBar } from '~/components/ui';
import type { ProcedureEntry } from '~/database/queries/portfolio';
import type { ProcedureCount } from '~/domain/procedures/portfolio';
import { useFormatter } from '~/hooks/useFormatter';
import { formatProcedureCategory } from '~/utils/formatProcedureCategory';

interface ProcedureTotalRowProps {
  total: ProcedureCount;
  /** The quantity that fills the bar. */
  maxQuantity: number;
}

export function ProcedureTotalRow({ total, maxQuantity }: ProcedureTotalRowProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <View className="mb-2 rounded-card bg-surface px-4 pb-3.5">
      <ListRow
        title={total.name}
        subtitle={formatProcedureCategory(total.category, t)}
        amount={formatNumber(total.quantity)}
      />
      <View aria-hidden className="-mt-1">
        <ProgressBar value={total.quantity} max={maxQuantity} label={total.name} color="primary" />
      </View>
    </View>
  );
}

export function ProcedureEntryRow({ entry }: { entry: ProcedureEntry }) {
  const router = useRouter();
  const { formatShortDateWithYear } = useFormatter();
  return (
    <View className="mb-2 rounded-card bg-surface px-4">
      <ListRow
        title={entry.name}
        subtitle={`${formatShortDateWithYear(entry.date)} · ${entry.workplaceName}`}
        amount={`${entry.quantity}×`}
        onPress={() => router.push({ pathname: '/shifts/[id]', params: { id: entry.shiftId } })}
      />
    </View>
  );
}
