import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';

interface MoreOptionsProps extends PropsWithChildren {
  label?: string;
  isInitiallyOpen?: boolean;
  /** Opens the section, so that a field's error is never hidden. */
  hasError?: boolean;
}

export function MoreOptions({
  label,
  isInitiallyOpen = false,
  hasError = false,
  children,
}: MoreOptionsProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (hasError && !isOpen) setIsOpen(true);

  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-[44px] flex-row items-center gap-1 active:opacity-60">
        <Text weight="semibold" color="primaryText" className="shrink">
          {label ?? t('common.moreOptions')}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="primaryText" />
      </Pressable>
      {isOpen && children}
    </>
  );
}
