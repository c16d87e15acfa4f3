import { useStore } from 'zustand';
import { measure } from '../../domain/badges/measure';
import { progressOf, type BadgeProgress } from '../../domain/badges/progress';
import { useLedger } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';

export function useBadges(): BadgeProgress[] {
  const { badges, catalog, credits } = useStores();
  const standing = { ...useStore(catalog), ledger: useLedger(), credits: useStore(credits) };
  return progressOf(measure(standing), useStore(badges).earnedBadges);
}
