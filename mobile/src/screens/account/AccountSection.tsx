import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { confirm } from '../../components/feedback/confirm';
import { showToast } from '../../components/feedback/toast';
import Section from '../../components/layout/Section';
import ListRow from '../../components/ListRow';
import { wrappable } from '../../domain/community/signIn';
import { useStores } from '../../hooks/useStores';
import CommunitySettings from '../community/CommunitySettings';
import { useSignIn } from './useSignIn';

/** Profile's community settings, and the account that sharing needs. */
export default function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { session, deleteAccount } = useStores();
  const account = useStore(session, state => state.account);
  const signIn = useSignIn();
  const [isDeleting, setDeleting] = useState(false);

  async function handleSignOut(): Promise<void> {
    const question = { title: t('account.signOutTitle'), message: t('account.signOutMessage') };
    if (await confirm({ ...question, confirmLabel: t('account.signOut') })) {
      await session.signOut();
      showToast({ message: t('account.signedOut') });
    }
  }

  async function handleDelete(): Promise<void> {
    const question = { title: t('account.deleteTitle'), message: t('account.deleteMessage') };
    if (await confirm({ ...question, confirmLabel: t('account.delete'), destructive: true })) {
      setDeleting(true);
      await deleteAccount().finally(() => setDeleting(false));
      showToast({ message: t('account.deleted') });
    }
  }

  return (
    <>
      <CommunitySettings />
      <Section title={t('account.title')}>
        {account ? (
          <>
            <ListRow
              icon="account-circle"
              title={t('account.signedIn')}
              subtitle={wrappable(account.email)}
            />
            <ListRow icon="logout" title={t('account.signOut')} onPress={handleSignOut} />
            <ListRow
              icon="account-remove-outline"
              title={t('account.delete')}
              subtitle={isDeleting ? t('account.deleting') : undefined}
              onPress={handleDelete}
            />
          </>
        ) : (
          <ListRow
            icon="login"
            title={t('signIn.login')}
            subtitle={t('account.signInHint')}
            onPress={signIn}
          />
        )}
      </Section>
    </>
  );
}
