import { useWindowDimensions } from 'react-native';

const LONG_TITLE_LENGTH = 24;
const LONG_TITLE_WIDTH = 176;

/** The width that `title` keeps in a wrapping row. An amount that would narrow it moves below. */
export function useTitleWidth(title: string, shortTitleWidth = 96): number {
  const { fontScale } = useWindowDimensions();
  return (title.length > LONG_TITLE_LENGTH ? LONG_TITLE_WIDTH : shortTitleWidth) * fontScale;
}
