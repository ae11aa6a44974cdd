import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { ShiftFormScreen } from '~/components/shifts/form/ShiftFormScreen';
import { NoWorkplaceState } from '~/components/shifts/NoWorkplaceState';
import { Screen } from '~/components/ui';
import { useToday } from '~/hooks/useToday';
import { useActiveWorkplaces } from '~/hooks/useWorkplaces';
import { createFormValues } from '~/utils/forms/shiftFormValues';

const dateSchema = z.string().date().startsWith('20');

export default function NewShiftRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ date?: string; workplaceId?: string; repeat?: string }>();
  // Fixed at mount, so that midnight does not change the date of an open form.
  const [today] = useState(useToday());
  const workplaces = useActiveWorkplaces();
  const workplace = workplaces.find(({ id }) => id === params.workplaceId) ?? workplaces[0];

  if (!workplace) {
    return (
      <Screen title={t('calendar.newShift')} leading="close">
        <NoWorkplaceState />
      </Screen>
    );
  }
  const date = dateSchema.safeParse(params.date).data ?? today;
  return (
    <ShiftFormScreen baseValues={createFormValues(workplace.id, date, params.repeat === '1')} />
  );
}
