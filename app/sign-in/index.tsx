import { SignInBanners } from '~/components/signIn/SignInBanners';
import { SignInHero } from '~/components/signIn/SignInHero';
import { SignInOptions } from '~/components/signIn/SignInOptions';
import { Screen } from '~/components/ui';

export default function SignInRoute() {
  return (
    <Screen>
      <SignInHero />
      <SignInBanners />
      <SignInOptions />
    </Screen>
  );
}
