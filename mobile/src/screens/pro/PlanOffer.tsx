import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { describeError } from '../../components/feedback/reportError';
import { showToast } from '../../components/feedback/toast';
import IconDisc from '../../components/IconDisc';
import Spinner from '../../components/Spinner';
import Text from '../../components/Text';
import { savingOf, type Plan } from '../../domain/pro/plans';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import { useColumns } from '../profile/useColumns';
import PlanCard from './PlanCard';
import { usePlans } from './usePlans';

/** The plans, with the price and renewal terms of the chosen one beside the button that buys it. */
export default function PlanOffer(): ReactElement {
  const { t } = useTranslation();
  const { pro } = useStores();
  const { outcome, retry } = usePlans();
  const [period, setPeriod] = useState<Plan['period']>('year');
  const [isBuying, setBuying] = useState(false);
  const isSideBySide = useColumns(150, 2) === 2;

  async function handleBuy({ id }: Plan): Promise<void> {
    setBuying(true);
    const result = await pro.purchase(id).finally(() => setBuying(false));
    showToast({ message: t(`pro.outcomes.${result}`), isError: result !== 'purchased' });
  }

  if (!outcome || 'error' in outcome) {
    return (
      <View style={[styles.offer, styles.empty]}>
        {outcome ? (
          <>
            <IconDisc icon="store-off-outline" size={56} />
            <Text centered>{describeError(outcome.error)}</Text>
            {pro.canPurchase && <Button compact label={t('common.retry')} onPress={retry} />}
          </>
        ) : (
          <Spinner />
        )}
      </View>
    );
  }

  const { plans } = outcome;
  const chosen = plans.find(plan => plan.period === period) ?? plans[0];
  return (
    <View style={styles.offer}>
      <View
        role="radiogroup"
        aria-label={t('pro.plans')}
        style={[styles.plans, isSideBySide && styles.row]}>
        {plans.map(plan => (
          <View key={plan.id} style={isSideBySide && styles.half}>
            <PlanCard
              plan={plan}
              saving={savingOf(plan, plans)}
              selected={plan === chosen}
              onPress={() => setPeriod(plan.period)}
            />
          </View>
        ))}
      </View>
      <Button label={t('pro.subscribe')} loading={isBuying} onPress={() => handleBuy(chosen)} />
      <Text variant="detail" color="secondary" centered style={styles.terms}>
        {t(`pro.renewal.${chosen.period}`, { price: chosen.priceText })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall before the plans arrive as after.
  offer: { minHeight: 252, gap: space.md, padding: space.lg, paddingBottom: space.xs },
  empty: { alignItems: 'center', justifyContent: 'center' },
  plans: { gap: 10 },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
  terms: { fontSize: 12, lineHeight: 17 },
});
