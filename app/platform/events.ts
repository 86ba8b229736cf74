import type { Unsubscribe } from './interfaces/system';

type Listener<T> = (value: T) => void;

interface ObservableValue<T> {
  get(): T;
  set(value: T): void;
  subscribe(listener: Listener<T>): Unsubscribe;
}

interface Emitter<T> {
  emit(value: T): void;
  subscribe(listener: Listener<T>): Unsubscribe;
}

/** Holds a value and notifies listeners only when it changes. */
export function createObservableValue<T>(initialValue: T): ObservableValue<T> {
  const listeners = new Set<Listener<T>>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      if (value !== currentValue) {
        currentValue = value;
        listeners.forEach(listener => listener(value));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Keeps the last value that had no listener for the next subscriber. */
export function createBufferedEmitter<T>(): Emitter<T> {
  const listeners = new Set<Listener<T>>();
  let bufferedValue: T | undefined;
  return {
    emit(value) {
      if (listeners.size === 0) {
        bufferedValue = value;
      }
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener) {
      if (bufferedValue !== undefined) {
        listener(bufferedValue);
        bufferedValue = undefined;
      }
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
