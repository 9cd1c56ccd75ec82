import { addNetworkStateListener } from "expo-network";

/** Calls back whenever the device joins a network. Returns the way to stop. */
export function onConnect(listener: () => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) listener();
  });
  return () => subscription.remove();
}
