import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { FiguresProvider } from '../context/FiguresContext';
import { useLocale } from '../context/LocaleContext';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { ConversationProvider } from '../screens/assistant/ConversationContext';
import { HomeScreen } from '../screens/home/HomeScreen';
import { TileDetailScreen } from '../screens/home/TileDetailScreen';
import { InboxProvider } from '../screens/inbox/InboxContext';
import { InboxItemScreen } from '../screens/inbox/InboxItemScreen';
import { InboxNotice } from '../screens/inbox/InboxNotice';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { palette } from '../theme';
import type { Routes } from './routes';
import { ScreenShell } from './ScreenShell';

const Stack = createNativeStackNavigator<Routes>();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };

export function MainStack(): ReactElement {
  return (
    <NavigationContainer theme={THEME} direction={useLocale().direction} documentTitle={{ enabled: false }}>
      <FiguresProvider>
        <InboxProvider>
          <ConversationProvider>
            <Stack.Navigator
              screenOptions={{ headerShown: false }}
              screenLayout={({ route, children }) => (
                <ScreenShell routeKey={route.key}>{children}</ScreenShell>
              )}
            >
              <Stack.Screen name="Home" component={HomeScreen} />
              <Stack.Screen name="TileDetail" component={TileDetailScreen} />
              <Stack.Screen name="Inbox" component={InboxScreen} />
              <Stack.Screen name="InboxItem" component={InboxItemScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen
                name="Assistant"
                component={AssistantScreen}
                options={{ presentation: 'fullScreenModal' }}
              />
            </Stack.Navigator>
          </ConversationProvider>
          <InboxNotice />
        </InboxProvider>
      </FiguresProvider>
    </NavigationContainer>
  );
}
