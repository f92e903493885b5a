import { Screen } from '../../components/Screen';

export function SchemeEditorScreen() {
  return <Screen />;
}
