import { GOAL_DRAFT } from '../../../test/fixtures/drafts';
import { createConnectedPhone } from '../../../test/TestPhone';
import { selectGoalFigures } from '../selectors/goals';
import { addGoal, deleteGoal, editGoal, type GoalDraft } from './goals';

/** The goal's only adds are 50 on 20 January, a day that has been pruned. */
async function createPhoneWithGoal() {
  const phone = await createConnectedPhone({ isPro: true });
  await phone.dispatch(addGoal(GOAL_DRAFT));
  phone.account.setWishlist('2027-01-20', [{ adds: 50 }]);
  for (const dayCount of [60, 60]) {
    phone.clock.advanceDays(dayCount);
    await phone.runCheck();
  }
  return { phone, goalId: phone.data.goals[0]!.id };
}

it.each<[Partial<GoalDraft>, object]>([
  [{ target: 2000 }, { value: 50, hasUnfetchableDays: false }],
  [{ deadline: '2027-12-31' }, { value: 50, hasUnfetchableDays: false }],
  [{ deadline: '2027-01-15' }, { value: 0, hasUnfetchableDays: true }],
  [{ metric: 'units' }, { value: 0, hasUnfetchableDays: true }],
])(
  'after the edit %j, gives the progress %j',
  async (changes, expectedProgress) => {
    const { phone, goalId } = await createPhoneWithGoal();

    await phone.dispatch(editGoal(goalId, { ...GOAL_DRAFT, ...changes }));

    expect(selectGoalFigures(phone.store.getState())).toMatchObject([
      { progress: expectedProgress },
    ]);
  },
);

it('deletes only the goal with the given id', async () => {
  const phone = await createConnectedPhone({ isPro: true });
  await phone.dispatch(addGoal(GOAL_DRAFT));
  await phone.dispatch(addGoal({ ...GOAL_DRAFT, target: 5 }));

  await phone.dispatch(deleteGoal(phone.data.goals[0]!.id));

  expect(phone.data.goals).toMatchObject([{ target: 5 }]);
});
