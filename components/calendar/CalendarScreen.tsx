import { useRouter } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { CalendarHeader } from '~/components/calendar/CalendarHeader';
import { CalendarLegend } from '~/components/calendar/CalendarLegend';
import { DaySheet } from '~/components/calendar/DaySheet';
import { MonthControls } from '~/components/calendar/MonthControls';
import { MonthGrid } from '~/components/calendar/MonthGrid';
import { MonthSwipeArea } from '~/components/calendar/MonthSwipeArea';
import { MonthTotals } from '~/components/calendar/MonthTotals';
import { WorkplaceFilter } from '~/components/calendar/WorkplaceFilter';
import { NoWorkplaceState } from '~/components/shifts/NoWorkplaceState';
import { Banner, EstimateDisclaimer, Screen } from '~/components/ui';
import { addMonthsToMonth, getMonthOfDate, type LocalDate } from '~/domain/dates';
import { useCalendarMonth } from '~/hooks/shifts/useCalendarMonth';
import { useToday } from '~/hooks/useToday';
import { useWorkplaces } from '~/hooks/useWorkplaces';

export function CalendarScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const currentMonth = getMonthOfDate(today);
  const workplaces = useWorkplaces();
  const [month, setMonth] = useState(currentMonth);
  const [filterId, setFilterId] = useState<string | null>(null);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);

  const filteredWorkplace = workplaces.find(({ id }) => id === filterId);
  const workplaceId = filteredWorkplace?.id;
  const { weeks, balances, shiftCount } = useCalendarMonth(month, workplaceId ?? null);
  const days = weeks.flat();
  const selectedDay = days.find((day) => day?.date === selectedDate);
  const defaultDate = month === currentMonth ? today : `${month}-01`;

  const openForm = useCallback(
    (date: LocalDate, repeat?: '1') => {
      setSelectedDate(null);
      router.push({ pathname: '/shifts/new', params: { date, workplaceId, repeat } });
    },
    [router, workplaceId]
  );

  if (workplaces.length === 0) {
    return (
      <Screen title={t('common.tabs.calendar')}>
        <NoWorkplaceState />
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false}>
      <CalendarHeader
        month={month}
        onMonthChange={setMonth}
        onAddShift={() => openForm(defaultDate)}
        onAddRecurrence={() => openForm(defaultDate, '1')}
      />
      <ScrollView>
        <MonthControls month={month} currentMonth={currentMonth} onChange={setMonth}>
          {workplaces.length > 1 && (
            <WorkplaceFilter
              workplaces={workplaces}
              selected={filteredWorkplace}
              onChange={setFilterId}
            />
          )}
        </MonthControls>
        <MonthSwipeArea onSwipe={(monthCount) => setMonth(addMonthsToMonth(month, monthCount))}>
          <MonthGrid
            weeks={weeks}
            selectedDate={selectedDate}
            onDayPress={setSelectedDate}
            onDayLongPress={openForm}
          />
        </MonthSwipeArea>
        <View className="gap-3 px-5 pb-6">
          {shiftCount > 0 ? (
            <CalendarLegend hasHoliday={days.some((day) => day?.holiday)} />
          ) : (
            <Banner
              tone="neutral"
              icon="calendar-blank-outline"
              title={t('calendar.empty.title')}
              message={t('calendar.empty.message')}
              actionLabel={t('calendar.empty.action')}
              onPress={() => openForm(defaultDate, '1')}
            />
          )}
          <MonthTotals balances={balances} />
          <EstimateDisclaimer />
        </View>
      </ScrollView>
      {selectedDay && (
        <DaySheet
          day={selectedDay}
          onAddShift={() => openForm(selectedDay.date)}
          onAddRecurrence={() => openForm(selectedDay.date, '1')}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </Screen>
  );
}
