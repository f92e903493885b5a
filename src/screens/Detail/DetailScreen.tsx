import { Screen } from '../../components/Screen';

export function DetailScreen() {
  return <Screen />;
}
