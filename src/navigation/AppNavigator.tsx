import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, useEffect, useMemo, type ReactNode } from 'react';
import { closeDocument } from '../editor/close/closeDocument';
import AboutScreen from '../screens/AboutScreen';
import EditorScreen from '../screens/EditorScreen';
import FilesScreen from '../screens/FilesScreen';
import NoticesScreen from '../screens/NoticesScreen';
import SettingsScreen from '../screens/SettingsScreen';
import { useRuntime } from '../services/RuntimeContext';
import { useTheme } from '../theme';
import TabBar from './TabBar';
import type { StackRoutes, TabRoutes } from './types';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

const EDITOR_STATE = { routes: [{ name: 'Tabs' }, { name: 'Editor' }] };

function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Files" component={FilesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

function useNavigatorTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.background,
      },
    }),
    [isDark, colors],
  );
}

/** The Editor route is on the stack exactly while the session holds a document. */
export default function AppNavigator(): ReactNode {
  const runtime = useRuntime();
  const { session } = runtime;
  const theme = useNavigatorTheme();
  const navigation = useNavigationContainerRef<StackRoutes>();

  const showOpenDocument = useCallback(() => {
    if (session.getState().isOpen && navigation.isReady())
      navigation.navigate('Editor');
  }, [navigation, session]);

  useEffect(
    () =>
      session.subscribe((state, previous) => {
        if (state.id !== previous.id) showOpenDocument();
      }),
    [session, showOpenDocument],
  );

  function closeRemovedDocument(): void {
    const hasEditorRoute = navigation
      .getRootState()
      ?.routes.some(route => route.name === 'Editor');
    if (!hasEditorRoute) closeDocument(runtime);
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      // A document is already open after Android has recreated the activity.
      initialState={session.getState().isOpen ? EDITOR_STATE : undefined}
      onReady={showOpenDocument}
      onStateChange={closeRemovedDocument}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Editor"
          component={EditorScreen}
          // From iOS 26 a full-screen swipe-back would compete with scrolling the text sideways.
          options={{
            fullScreenGestureEnabled: false,
            headerBackButtonMenuEnabled: false,
          }}
        />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Notices" component={NoticesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
