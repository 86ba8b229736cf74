import { createBufferedEmitter, createObservableValue } from './events';

describe('createObservableValue', () => {
  it('notifies only when the value changes', () => {
    const observable = createObservableValue(true);
    const listener = jest.fn();
    observable.subscribe(listener);

    observable.set(true);
    observable.set(false);

    expect(listener.mock.calls).toEqual([[false]]);
  });

  it('stops notifying after unsubscribe', () => {
    const observable = createObservableValue(true);
    const listener = jest.fn();
    const unsubscribe = observable.subscribe(listener);

    unsubscribe();
    observable.set(false);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('createBufferedEmitter', () => {
  it('delivers a buffered value to the first subscriber only', () => {
    const emitter = createBufferedEmitter();
    const firstListener = jest.fn();
    const secondListener = jest.fn();
    emitter.emit('press');

    emitter.subscribe(firstListener);
    emitter.subscribe(secondListener);

    expect(firstListener).toHaveBeenCalledWith('press');
    expect(secondListener).not.toHaveBeenCalled();
  });
});
