import { NavigationContainer } from '@react-navigation/native';

import { useSession } from '@app/data/session';
import { useNavigationTheme } from '@app/theme';

import { AuthStack } from './AuthStack';
import { LaunchScreen } from './LaunchScreen';
import { RootStack } from './RootStack';

export function AppNavigation() {
  const session = useSession();
  const theme = useNavigationTheme();

  if (session.status === 'restoring') {
    return <LaunchScreen />;
  }

  const user = session.status === 'signedIn' ? session.user : null;

  // The key discards the navigation state, whose routes belong to one role.
  return (
    <NavigationContainer key={user?.role ?? 'auth'} theme={theme}>
      {user?.role ? <RootStack /> : <AuthStack isSignedIn={user !== null} />}
    </NavigationContainer>
  );
}
