import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

it.each([
  ['active', true],
  ['inactive', true],
  ['unknown', true],
  ['background', false],
] as const)('converts state=%s to isInForeground=%s', (state, expected) => {
  AppState.currentState = state;

  expect(lifecycle.isInForeground()).toBe(expected);
});

it('calls the listener only when the app becomes active', () => {
  const listener = jest.fn();
  lifecycle.onForeground(listener);
  const emitState = jest.mocked(AppState.addEventListener).mock.lastCall![1];

  emitState('inactive');
  emitState('background');
  emitState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});
