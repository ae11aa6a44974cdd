import { YearScreen } from '~/components/money/YearScreen';
import { useMonthParam } from '~/hooks/useMonthParam';

export default function YearRoute() {
  return <YearScreen initialYear={Number(useMonthParam().slice(0, 4))} />;
}
