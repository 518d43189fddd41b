jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, and a sheet warns without a view handle.
Object.defineProperty(require('react-native'), 'findNodeHandle', {
  value: () => 1,
});

// A warning fails the test that caused it.
for (const method of ['error', 'warn']) {
  let consoleSpy;
  beforeEach(() => {
    consoleSpy = jest.spyOn(console, method).mockClear();
  });
  afterEach(() => {
    expect(consoleSpy).not.toHaveBeenCalled();
  });
}
