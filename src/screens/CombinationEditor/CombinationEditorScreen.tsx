import { Screen } from '../../components/Screen';

export function CombinationEditorScreen() {
  return <Screen />;
}
