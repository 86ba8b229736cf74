import { InviteCodeScreen } from '@app/features/auth/screens/InviteCodeScreen';
import { RoleChoiceScreen } from '@app/features/auth/screens/RoleChoiceScreen';
import { SignInScreen } from '@app/features/auth/screens/SignInScreen';
import { VerifyCodeScreen } from '@app/features/auth/screens/VerifyCodeScreen';

import { Stack } from './Stack';
import { useStackOptions } from './useStackOptions';

export function AuthStack({ isSignedIn }: { isSignedIn: boolean }) {
  const stackOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {isSignedIn ? (
        <>
          <Stack.Screen
            name="RoleChoice"
            component={RoleChoiceScreen}
            options={{ headerShown: false }}
          />
          <Stack.Screen
            name="InviteCode"
            component={InviteCodeScreen}
            options={{ presentation: 'modal' }}
          />
        </>
      ) : (
        <Stack.Group screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
