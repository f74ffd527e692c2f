import { Screen, TopBar } from '../components/common';

export function PhotoCaptureScreen({ navigation }) {
  return <Screen header={<TopBar onBack={navigation.goBack} />} />;
}
