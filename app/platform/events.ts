import type { Unsubscribe } from './interfaces/system';

type Listener<T> = (value: T) => void;

interface Emitter<T> {
  /** Returns false when there was no listener. */
  emit(value: T): boolean;
  subscribe(listener: Listener<T>): Unsubscribe;
}

interface ObservableValue<T> {
  get(): T;
  set(value: T): void;
  subscribe(listener: Listener<T>): Unsubscribe;
}

function createEmitter<T>(): Emitter<T> {
  const listeners = new Set<Listener<T>>();
  return {
    emit(value) {
      const currentListeners = [...listeners];
      currentListeners.forEach(listener => listener(value));
      return currentListeners.length > 0;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** Holds a value and notifies listeners only when it changes. */
export function createObservableValue<T>(initialValue: T): ObservableValue<T> {
  const emitter = createEmitter<T>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      if (value !== currentValue) {
        currentValue = value;
        emitter.emit(value);
      }
    },
    subscribe: emitter.subscribe,
  };
}

/** Keeps the last value that had no listener for the next subscriber. */
export function createBufferedEmitter<T>(): Emitter<T> {
  const emitter = createEmitter<T>();
  let buffer: T[] = [];
  return {
    emit(value) {
      const isDelivered = emitter.emit(value);
      buffer = isDelivered ? [] : [value];
      return isDelivered;
    },
    subscribe(listener) {
      buffer.splice(0).forEach(value => listener(value));
      return emitter.subscribe(listener);
    },
  };
}
