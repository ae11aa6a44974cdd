import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BenefitList } from '~/components/account/BenefitList';
import { Logo, Text } from '~/components/ui';

const COMPACT_WINDOW_HEIGHT = 700;

export function SignInHero() {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const variant = isCompact ? 'title' : 'display';

  return (
    <View className={`grow justify-center ${isCompact ? 'gap-3 pt-2' : 'gap-5 py-6'}`}>
      <Logo size={isCompact ? 48 : 72} />
      <View accessible role="heading">
        <Text variant={variant}>{t('account.signIn.headline')}</Text>
        <Text variant={variant} color="primaryText">
          {t('account.signIn.headlineAccent')}
        </Text>
      </View>
      <BenefitList
        benefits={[
          { icon: 'map-marker-radius-outline', text: t('account.signIn.benefits.detection') },
          { icon: 'cash-clock', text: t('account.signIn.benefits.owed') },
          { icon: 'shield-lock-outline', text: t('account.signIn.benefits.privacy') },
        ]}
      />
    </View>
  );
}
