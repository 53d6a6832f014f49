// Each weight has its own path, since the package's index would bundle all seven.
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GateProvider } from './context/GateContext';
import { LocaleProvider } from './context/LocaleContext';
import { Gate } from './navigators/Gate';
import { MainStack } from './navigators/MainStack';
import { DeviceFrame } from './services/device/DeviceFrame';
import { fonts } from './theme';

export function App(): ReactElement {
  const [loaded, failed] = useFonts({
    [fonts.regular]: IBMPlexSansArabic_400Regular,
    [fonts.bold]: IBMPlexSansArabic_600SemiBold,
    ...Ionicons.font,
  });
  return (
    <DeviceFrame>
      <StatusBar style="dark" />
      {(loaded || failed) && (
        <LocaleProvider>
          <GateProvider>
            <Gate>
              <MainStack />
            </Gate>
          </GateProvider>
        </LocaleProvider>
      )}
    </DeviceFrame>
  );
}
