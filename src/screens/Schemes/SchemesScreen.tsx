import { Screen } from '../../components/Screen';

export function SchemesScreen() {
  return <Screen />;
}
