import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState, Screen } from '~/components/ui';
import { UiProviders } from '~/components/UiProviders';
import { usePlatform } from '~/contexts/PlatformContext';
import { isDiskFullError } from '~/database/errors';

interface ErrorScreenProps {
  error: unknown;
  retry(): void;
}

function ErrorMessage({ error, retry }: ErrorScreenProps) {
  const { t } = useTranslation();
  const cause = isDiskFullError(error) ? 'diskFull' : 'unexpected';
  return (
    <Screen>
      <View role="alert" className="grow">
        <ErrorState
          icon={cause === 'diskFull' ? 'cellphone-information' : 'alert-circle-outline'}
          title={t(`errors.${cause}.title`)}
          message={t(`errors.${cause}.message`)}
          onRetry={retry}
        />
      </View>
    </Screen>
  );
}

/** Reports `error`. Mounts its own providers, because it can replace the root layout. */
export function ErrorScreen({ error, retry }: ErrorScreenProps) {
  const { crashReporter } = usePlatform().adapters;

  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <UiProviders>
      <ErrorMessage error={error} retry={retry} />
    </UiProviders>
  );
}
