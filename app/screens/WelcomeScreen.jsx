import { Screen, TopBar } from '../components/common';

export function WelcomeScreen({ navigation }) {
  return <Screen header={<TopBar onBack={navigation.goBack} />} />;
}
