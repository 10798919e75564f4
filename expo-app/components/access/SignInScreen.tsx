import type { Account } from '@loadcall/shared/models/account';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useSiteQuery } from '@/hooks/api/useSite';
import { useViewerStore } from '@/store/viewerStore';
import { FormIntro } from './FormIntro';
import { SignInForm } from './SignInForm';

// Anyone can write the `next` parameter of a link, so it must not lead to another site.
const APP_PATH_PATTERN = /^(\/[\w-]+)+$/;

function getDestination(account: Account, next: string): string {
  if (APP_PATH_PATTERN.test(next)) return next;
  return account.isAdministrator && account.roles.length === 0 ? '/admin' : '/';
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { next = '' } = useLocalSearchParams<{ next?: string }>();
  const account = useViewerStore((viewer) => viewer.account);
  const siteQuery = useSiteQuery();
  if (account) return <Redirect href={getDestination(account, next)} />;
  return (
    <Screen title={t('signIn.title')} backHref="/settings" width="narrow">
      <FormIntro icon="key" message={t('signIn.intro')} />
      <QueryView query={siteQuery}>{({ canSendMail }) => <SignInForm canSendMail={canSendMail} />}</QueryView>
    </Screen>
  );
}
