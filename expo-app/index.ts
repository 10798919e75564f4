import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { socketPushGateway } from '@/services/alerts/socketPushGateway';
import { registerServiceWorker } from '@/services/device/serviceWorker';
import { createSocketIoSocket } from '@/services/realtime/socketIoSocket';
import { createApp } from './createApp';

function getServerUrl(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL must be set when building for a phone');
  return new URL(serverUrl).origin;
}

registerRootComponent(
  createApp({
    serverUrl: getServerUrl(),
    createSocket: createSocketIoSocket,
    pushGateway: socketPushGateway,
  }),
);
registerServiceWorker();
