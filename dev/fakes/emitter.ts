interface Emitter<Value> {
  subscribe: (listener: (value: Value) => void) => () => void;
  emit: (value: Value) => void;
}

/** With `retainsValue`, a value emitted before anyone listens goes to the first listener. */
export function createEmitter<Value = void>({ retainsValue = false } = {}): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  const retainedValues: Value[] = [];

  return {
    subscribe(listener) {
      listeners.add(listener);
      retainedValues.splice(0).forEach((value) => listener(value));
      return () => listeners.delete(listener);
    },

    emit(value) {
      if (retainsValue && listeners.size === 0) retainedValues.push(value);
      listeners.forEach((listener) => listener(value));
    },
  };
}
