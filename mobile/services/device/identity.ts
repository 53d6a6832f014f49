import type { PairingLink } from '@owner-dashboard/shared';
import * as Device from 'expo-device';

/** How Head Office lists this phone. */
export function nameOfDevice(): string {
  // Since iOS 16 `deviceName` is just "iPhone", which the model name says better.
  const names = [Device.deviceName, Device.modelName];
  return (Device.osName === 'iOS' ? names.reverse() : names).find(Boolean)?.slice(0, 60) ?? 'Phone';
}

/** What the Connect form starts with. The address is fixed when the app is built. */
export const connectDefaults = (): PairingLink => ({
  address: process.env.EXPO_PUBLIC_SERVER_ADDRESS ?? '',
  code: '',
});
