import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackParamList } from '@app/routes';

export const Stack = createNativeStackNavigator<StackParamList>();
