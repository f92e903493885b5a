import { Screen } from '../../components/Screen';

export function CatalogueAdminScreen() {
  return <Screen />;
}
