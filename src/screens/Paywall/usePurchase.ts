import { useState } from 'react';
import type { ErrorCode } from '../../domain/AppError';
import type { PlanId } from '../../domain/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toastSlice';
import { purchasePlan, restorePurchases } from '../../store/thunks/billing';

export type PurchaseNotice = 'pending' | 'refused' | 'nothingToRestore';

interface Purchase {
  isBusy: boolean;
  notice: PurchaseNotice | null;
  errorCode: ErrorCode | null;
  buyPlan(planId: PlanId): void;
  restorePlan(): void;
}

/** A granted purchase has no notice, because Pro then replaces the offer. */
export function usePurchase(): Purchase {
  const dispatch = useAppDispatch();
  const { runAction, isRunning, errorCode } = useAsyncAction();
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  function buyPlan(planId: PlanId): void {
    setNotice(null);
    runAction(async () => {
      const outcome = await dispatch(purchasePlan(planId));
      if (outcome === 'granted') {
        dispatch(showToast('Welcome to Launchtally Pro'));
      } else if (outcome !== 'cancelled') {
        setNotice(outcome);
      }
    });
  }

  function restorePlan(): void {
    setNotice(null);
    runAction(async () => {
      const { isPro } = await dispatch(restorePurchases());
      if (isPro) {
        dispatch(showToast('Launchtally Pro restored'));
      } else {
        setNotice('nothingToRestore');
      }
    });
  }

  return { isBusy: isRunning, notice, errorCode, buyPlan, restorePlan };
}
