import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Placeholder cards for content that is loading. */
export function Skeleton({ height = 72, count = 1 }: { height?: number; count?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          className="justify-center gap-2.5 rounded-card bg-surface px-4"
          style={{ height }}>
          <View className="h-3 w-1/2 rounded-full bg-border" />
          <View className="h-3 w-1/3 rounded-full bg-track" />
        </View>
      ))}
    </View>
  );
}
