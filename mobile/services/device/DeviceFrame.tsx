export { SafeAreaProvider as DeviceFrame } from 'react-native-safe-area-context';
