import { Screen } from '../../components/Screen';

export function LogEntryScreen() {
  return <Screen />;
}
