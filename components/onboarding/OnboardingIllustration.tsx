import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Card, Icon, Text, type IconName } from '~/components/ui';
import { LOGO_PATHS } from '~/constants/logo';
import { useTheme } from '~/contexts/ThemeContext';

interface OnboardingIllustrationProps {
  icon: IconName;
  title: string;
  detail: string;
}

/** A pin inside its detection circle, above an example of what the step leads to. */
export function OnboardingIllustration({ icon, title, detail }: OnboardingIllustrationProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      className="max-h-[380px] min-h-[168px] grow justify-end overflow-hidden rounded-[24px] bg-primaryTint p-3">
      <View className="absolute inset-0">
        <Svg
          width="100%"
          height="100%"
          viewBox="0 -80 350 380"
          preserveAspectRatio="xMidYMid slice">
          <Path
            d="M-20-10 370-74M-20 110 370 46M-20 240 370 176M20-100 98 320M240-100 318 320"
            stroke={colors.background}
            strokeOpacity={0.7}
            strokeWidth={12}
          />
          <Circle cx={175} cy={82} r={128} fill={colors.primary} fillOpacity={0.08} />
          <Circle
            cx={175}
            cy={82}
            r={80}
            fill={colors.primary}
            fillOpacity={0.14}
            stroke={colors.primary}
            strokeWidth={2}
            strokeDasharray="2 7"
            strokeLinecap="round"
          />
          <G transform="translate(115 22) scale(1.2)">
            <Path d={LOGO_PATHS.pin} fill={colors.primary} />
            <Path
              d={LOGO_PATHS.clockHands}
              fill="none"
              stroke={colors.onPrimary}
              strokeWidth={6}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        </Svg>
      </View>
      <Card tone="inverse" className="flex-row items-center gap-3">
        <Icon name={icon} color="primary" />
        <Text
          variant="label"
          weight="semibold"
          color="onInverse"
          allowFontScaling={false}
          className="flex-1">
          {title}
        </Text>
        <Text variant="label" color="onInverseMuted" allowFontScaling={false}>
          {detail}
        </Text>
      </Card>
    </View>
  );
}
