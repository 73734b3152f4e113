import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { create } from 'zustand';

const useNetwork = create(() => ({ online: true }));

export function watchNetwork(): () => void {
  const update = (state: NetworkState): void =>
    useNetwork.setState({ online: state.isConnected !== false });
  void getNetworkStateAsync().then(update);
  const subscription = addNetworkStateListener(update);
  return () => subscription.remove();
}

export function useOnline(): boolean {
  return useNetwork((state) => state.online);
}

export function isOnline(): boolean {
  return useNetwork.getState().online;
}
