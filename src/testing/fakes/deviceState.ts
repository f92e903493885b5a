import type { AppLifecycle, Connectivity } from '../../services/device/types';

function createObservable<Value>(initialValue: Value) {
  let value = initialValue;
  const listeners = new Set<(value: Value) => void>();
  return {
    getValue: () => value,
    setValue(nextValue: Value): void {
      value = nextValue;
      listeners.forEach(listener => listener(nextValue));
    },
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createFakeAppLifecycle() {
  const { getValue, setValue, subscribe } = createObservable(true);
  const appLifecycle: AppLifecycle = { isActive: getValue, subscribe };
  return { ...appLifecycle, setActive: setValue };
}

export function createFakeConnectivity(isInitiallyConnected: boolean) {
  const { getValue, setValue, subscribe } =
    createObservable(isInitiallyConnected);
  const connectivity: Connectivity = {
    subscribe(listener) {
      listener(getValue());
      return subscribe(listener);
    },
  };
  return { ...connectivity, isConnected: getValue, setConnected: setValue };
}
