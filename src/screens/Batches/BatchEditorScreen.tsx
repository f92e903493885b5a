import { Screen } from '../../components/Screen';

export function BatchEditorScreen() {
  return <Screen />;
}
