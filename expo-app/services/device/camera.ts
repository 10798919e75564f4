import * as expoCamera from 'expo-camera';

export function loadCamera(): Promise<typeof expoCamera> {
  return Promise.resolve(expoCamera);
}
