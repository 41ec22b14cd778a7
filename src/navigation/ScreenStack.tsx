import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { usePonderooStore } from '@/hooks/usePonderoo';
import { LearnerHomeScreen } from '@/screens/LearnerHomeScreen';
import { ParentCheckScreen } from '@/screens/ParentCheckScreen';
import { ProfilePickerScreen } from '@/screens/ProfilePickerScreen';
import { palette } from '@/theme';
import { LaterParts, LaterScreen } from './LaterParts';
import type { LearnerRoutes, ParentRoutes, Routes } from './routes';
import { LearnerScope, ParentScope, SceneWatcher } from './scopes';

const Stack = createNativeStackNavigator<Routes>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };

const LEARNER_SCREENS = [
  'PracticeSetup',
  'RehearsalChooser',
  'Demonstration',
  'Player',
  'Break',
  'Results',
  'Review',
  'Stickers',
] satisfies (keyof LearnerRoutes)[];

const PARENT_SCREENS = [
  'ParentArea',
  'Profiles',
  'LearnerForm',
  'Settings',
  'PastReview',
  'Reports',
  'Skill',
  'RehearsalDetail',
  'History',
  'Plan',
  'Worksheets',
  'ParentPin',
  'About',
] satisfies (keyof ParentRoutes)[];

const isForParents = ({ name }: { name: string }) =>
  PARENT_SCREENS.some((screen) => screen === name);

export function ScreenStack() {
  const store = usePonderooStore();
  const container = useNavigationContainerRef<Routes>();

  // Screens leave the stack when the Parent Area locks, or their learner is deleted.
  useEffect(
    () =>
      store.subscribe(({ parentAdmitted, learners, learnerId }, before) => {
        if (parentAdmitted === before.parentAdmitted && learners === before.learners) return;
        const hasLearner = learners.some(({ id }) => id === learnerId);
        const state = container.current?.getRootState();
        if (!state) return;
        const kept = state.routes.filter((route) =>
          isForParents(route) ? parentAdmitted : hasLearner || route.name !== 'Home'
        );
        if (kept.length === state.routes.length) return;
        container.reset({ ...state, routes: kept, index: kept.length - 1 });
      }),
    [store, container]
  );

  return (
    <LaterParts>
      <NavigationContainer ref={container} theme={theme} documentTitle={{ enabled: false }}>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          layout={({ state, children }) => (
            <>
              <SceneWatcher
                sceneKey={state.routes[state.index]!.key}
                forParents={state.routes.some(isForParents)}
              />
              {children}
            </>
          )}
        >
          <Stack.Screen name="ProfilePicker" component={ProfilePickerScreen} />
          <Stack.Screen name="ParentCheck" component={ParentCheckScreen} />
          <Stack.Group screenLayout={({ children }) => <LearnerScope>{children}</LearnerScope>}>
            <Stack.Screen name="Home" component={LearnerHomeScreen} />
            {LEARNER_SCREENS.map((name) => (
              <Stack.Screen
                key={name}
                name={name}
                component={LaterScreen}
                options={{ gestureEnabled: name !== 'Player' && name !== 'Break' }}
              />
            ))}
          </Stack.Group>
          <Stack.Group screenLayout={({ children }) => <ParentScope>{children}</ParentScope>}>
            {PARENT_SCREENS.map((name) => (
              <Stack.Screen key={name} name={name} component={LaterScreen} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </LaterParts>
  );
}
