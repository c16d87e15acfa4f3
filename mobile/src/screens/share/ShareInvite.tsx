import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import { MINUTE } from '../../domain/time';
import { isDayOver } from '../../domain/visits/lifecycle';
import type { Visit } from '../../domain/visits/visit';
import { useNow } from '../../hooks/useNow';

interface ShareInviteProps {
  visit: Visit;
}

/** Offers the day's card from check-out until that park day is over, and otherwise shows nothing. */
export default function ShareInvite({ visit }: ShareInviteProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(MINUTE);
  if (visit.status === 'active' || isDayOver(visit, now)) {
    return null;
  }
  return (
    <ListRow
      icon="ticket-confirmation"
      highlight="accent"
      title={t('shareCard.inviteTitle')}
      subtitle={t('shareCard.inviteHint')}
      detail={<IconDisc icon="share-variant" kind="primary" size={36} />}
      onPress={() => navigation.navigate('Share', { visitId: visit.id })}
    />
  );
}
