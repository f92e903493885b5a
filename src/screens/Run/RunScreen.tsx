import { Screen } from '../../components/Screen';

export function RunScreen() {
  return <Screen />;
}
