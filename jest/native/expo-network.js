const listeners = new Set();

module.exports = {
  addNetworkStateListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  /** For tests: the phone joins or leaves a network. */
  setConnected: (isConnected) => listeners.forEach((listener) => listener({ isConnected })),
};
