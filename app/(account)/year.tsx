import { YearScreen } from '~/components/money/YearScreen';
import { getYear } from '~/domain/dates';
import { useMonthParam } from '~/hooks/useMonthParam';

export default function YearRoute() {
  return <YearScreen initialYear={getYear(useMonthParam())} />;
}
