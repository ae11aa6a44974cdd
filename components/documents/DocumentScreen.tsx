import { useRouter } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, Screen, Text } from '~/components/ui';
import { usePlatform } from '~/contexts/PlatformContext';
import { useSharePdf } from '~/hooks/documents/useSharePdf';

interface DocumentScreenProps extends PropsWithChildren {
  title: string;
  fileName: string;
  html: string;
}

/** A document's preview, below the filters in `children` and above its Share button. */
export function DocumentScreen({ title, fileName, html, children }: DocumentScreenProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { DocumentPreview } = usePlatform().components;
  const { hasProAccess, isSharing, share } = useSharePdf(fileName, html);

  return (
    <Screen
      title={title}
      leading="back"
      isScrollable={false}
      actions={
        <IconButton
          icon="account-edit-outline"
          label={t('documents.author.title')}
          onPress={() => router.push('/document-header')}
        />
      }
      footer={
        <>
          {!hasProAccess && (
            <Text variant="caption" color="textMuted" className="text-center">
              {t('documents.shareNeedsPro')}
            </Text>
          )}
          <Button
            label={t('documents.share')}
            icon={hasProAccess ? 'share-variant' : 'lock-outline'}
            isLoading={isSharing}
            onPress={share}
          />
        </>
      }>
      <View className="px-5 pb-2">{children}</View>
      <View className="flex-1 bg-track px-2 pt-2">
        <View className="flex-1 overflow-hidden rounded-t-md">
          <DocumentPreview html={html} title={title} />
        </View>
      </View>
    </Screen>
  );
}
