import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createApp } from '@/createApp';
import { socketPushGateway } from '@/services/alerts/socketPushGateway';
import { createSocketIoSocket } from '@/services/realtime/socketIoSocket';

/** A phone reaches the development server on the host that serves its bundle. */
function getServerUrl(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`;
}

registerRootComponent(
  createApp({
    serverUrl: getServerUrl(),
    createSocket: createSocketIoSocket,
    pushGateway: socketPushGateway,
  }),
);
