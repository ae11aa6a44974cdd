import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TransferSheet } from '~/components/shifts/detail/TransferSheet';
import { ListGroup, ListRow } from '~/components/ui';
import { getSplitCount } from '~/domain/detection/split';
import { useChooseScope } from '~/hooks/shifts/useChooseScope';
import { useCommitChange } from '~/hooks/useCommitChange';
import { splitShift } from '~/services/detection/splitShift';
import { deleteShift } from '~/services/shifts/deleteShift';
import type { ShiftDetail } from '~/services/shifts/readShiftDetail';

export function ShiftActions({ detail, onDeleted }: { detail: ShiftDetail; onDeleted(): void }) {
  const { t } = useTranslation();
  const { commitWithUndo } = useCommitChange();
  const chooseScope = useChooseScope();
  const [isTransferOpen, setIsTransferOpen] = useState(false);
  const { shift, workplace, laterOccurrenceCount, reviewKind } = detail;
  const splitCount = getSplitCount(shift, workplace);
  const canTransfer = shift.status !== 'open' && shift.transferredTo === null;

  async function requestDeletion() {
    const scope = laterOccurrenceCount > 0 ? await chooseScope('delete') : 'single';
    if (scope === null) return;
    const count = scope === 'following' ? laterOccurrenceCount + 1 : 1;
    const message = t('shifts.detail.deleted', { count });
    if (commitWithUndo((context) => deleteShift(context, shift.id, scope), message)) onDeleted();
  }

  return (
    <>
      <ListGroup>
        {canTransfer && splitCount > 1 && reviewKind === null && (
          <ListRow
            icon="call-split"
            title={t('shifts.split.offer', { count: splitCount })}
            hasChevron={false}
            onPress={() =>
              commitWithUndo((context) => splitShift(context, shift.id), t('shifts.split.done'))
            }
          />
        )}
        {canTransfer && (
          <ListRow
            icon="account-arrow-right-outline"
            title={t('shifts.transfer.title')}
            onPress={() => setIsTransferOpen(true)}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          title={t('shifts.detail.delete')}
          isDestructive
          onPress={requestDeletion}
        />
      </ListGroup>
      {isTransferOpen && (
        <TransferSheet shiftId={shift.id} onClose={() => setIsTransferOpen(false)} />
      )}
    </>
  );
}
