import { Screen } from '../../components/Screen';

export function BatchesScreen() {
  return <Screen />;
}
