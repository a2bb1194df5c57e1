import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { Text } from 'react-native';

import type { ItemGroup } from '@/api';
import { ItemGroupPlayer } from '@/components/player/ItemGroupPlayer';
import { ServicesContext, UserServicesContext } from '@/contexts/ServicesContext';
import { EMPTY_DRAFT } from '@/domain/group-draft';

import { advanceTime, FakePhone } from './fake-phone';

const Stack = createNativeStackNavigator();

/** Renders an untimed player for group, above a screen that says "Previous screen". */
export async function renderPlayer(group: ItemGroup, phone = new FakePhone()) {
  const onChange = jest.fn();
  const onSubmit = jest.fn();
  await phone.signIn();
  render(
    <ServicesContext value={phone.services}>
      <UserServicesContext value={phone.userServices}>
        <NavigationContainer initialState={{ routes: [{ name: 'Previous' }, { name: 'Player' }] }}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous">{() => <Text>Previous screen</Text>}</Stack.Screen>
            <Stack.Screen name="Player">
              {({ navigation }) => (
                <ItemGroupPlayer
                  group={group}
                  title="Drill"
                  initialDraft={EMPTY_DRAFT}
                  onChange={onChange}
                  onClose={navigation.goBack}
                  submit={{ label: 'Submit', onSubmit }}
                />
              )}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </UserServicesContext>
    </ServicesContext>,
  );
  await advanceTime(0);
  return { phone, onChange, onSubmit, getLatestDraft: () => onChange.mock.lastCall?.[0] };
}
