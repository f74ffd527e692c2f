import { Screen, TopBar } from '../components/common';

export function DeviceDetailScreen({ navigation }) {
  return <Screen header={<TopBar onBack={navigation.goBack} />} />;
}
