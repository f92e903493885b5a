import { Screen } from '../../components/Screen';

export function LogScreen() {
  return <Screen />;
}
