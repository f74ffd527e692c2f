import { Screen, TopBar } from '../components/common';

export function DraftsScreen({ navigation }) {
  return <Screen header={<TopBar onBack={navigation.goBack} />} />;
}
